import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/components/ui/merge-classes';

const LEVELS = [1, 2, 3, 4, 5];

export function DifficultyMeter({ difficulty }: { difficulty: number }): ReactNode {
  const { t } = useTranslation('exercises');
  return (
    <View
      accessible
      role="img"
      aria-label={t('difficulty', { difficulty })}
      className="flex-row items-end gap-0.5"
    >
      {LEVELS.map((level) => (
        <View
          key={level}
          className={mergeClasses('w-1 rounded-sm', level <= difficulty ? 'bg-accent' : 'bg-rule')}
          style={{ height: 4 + level * 2.5 }}
        />
      ))}
    </View>
  );
}
