import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

const RULE_CLASSES = 'border-l-[3px] border-accent/40 pl-3';

interface CoachingCuesProps {
  cues: readonly string[];
  /** Shows one cue at a time, starting at firstIndex. A tap shows the next. */
  isCompact: boolean;
  firstIndex: number;
}

export function CoachingCues({ cues, isCompact, firstIndex }: CoachingCuesProps): ReactNode {
  const { t } = useTranslation('session');
  const [tapCount, setTapCount] = useState(0);
  const cueIndex = (firstIndex + tapCount) % cues.length;

  if (!isCompact) {
    return (
      <View className={`gap-1.5 ${RULE_CLASSES}`}>
        {cues.map((cue) => (
          <Text key={cue} tone="muted" className="leading-[20px]">
            {cue}
          </Text>
        ))}
      </View>
    );
  }
  return (
    <Touchable
      label={t('set.cue', { number: cueIndex + 1, total: cues.length, cue: cues[cueIndex] })}
      accessibilityHint={t('set.nextCue')}
      onPress={() => setTapCount(tapCount + 1)}
      className={`flex-row items-center gap-3 ${RULE_CLASSES}`}
    >
      <Text tone="muted" className="flex-1 text-[14px] leading-[19px]">
        {cues[cueIndex]}
      </Text>
      <Text variant="data" tone="muted">{`${cueIndex + 1}/${cues.length} ›`}</Text>
    </Touchable>
  );
}
