import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './merge-classes';
import { Text, type Tone } from './text';

export function StatRow({
  stats,
}: {
  stats: readonly { label: string; value: string; tone?: Tone }[];
}): ReactNode {
  // Above these scales a label would break inside a word on a 360 dp screen.
  const maxLabelScale = stats.length > 3 ? 1.1 : 1.5;
  return (
    <View className="flex-row border-y border-rule py-3">
      {stats.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          className={mergeClasses('flex-1 items-center px-1', index > 0 && 'border-l border-rule')}
        >
          <Text variant="stat" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text
            variant="overline"
            maxFontSizeMultiplier={maxLabelScale}
            className="text-center tracking-[0.5px]"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
