import { getItemTarget, getSetAmount, type PrescriptionItem } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SetLog } from '@/db/schema/sessions';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import { useExerciseText } from '@/features/training/use-exercise-text';
import { useFormatAmount } from '@/features/training/use-format-amount';

interface LoggedItemProps {
  item: PrescriptionItem;
  sets: readonly SetLog[];
  onSelectSet: (set: SetLog) => void;
}

/** A prescribed item with its logged sets. A swap part-way through gives one block for each exercise. */
export function LoggedItem({ item, sets, onSelectSet }: LoggedItemProps): ReactNode {
  const { t } = useTranslation('history');
  const getText = useExerciseText();
  const formatAmount = useFormatAmount();
  const exerciseIds = sets.length > 0 ? [...new Set(sets.map((set) => set.exerciseId))] : [item.exerciseId];

  return exerciseIds.map((exerciseId) => {
    const { name } = getText(exerciseId);
    const hint =
      exerciseId === item.exerciseId
        ? t('detail.target', { sets: item.sets, amount: formatAmount(getItemTarget(item), exerciseId) })
        : t('detail.swappedFrom', { name: getText(item.exerciseId).name });
    return (
      <View key={exerciseId} className="gap-2.5 border-b border-rule py-3">
        <View className="flex-row items-center gap-3">
          <ExercisePoster
            exerciseId={exerciseId}
            className={mergeClasses('w-[72px]', sets.length === 0 && 'opacity-50')}
          />
          <View accessible className="flex-1 gap-0.5">
            <Text variant="rowTitle">{name}</Text>
            <Text variant="secondary">{sets.length > 0 ? hint : t('detail.notDone')}</Text>
          </View>
        </View>
        {sets.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {sets
              .filter((set) => set.exerciseId === exerciseId)
              .map((set) => {
                const amount = formatAmount(getSetAmount(set));
                return (
                  <Touchable
                    key={set.id}
                    label={t('correction.open', { name, number: set.setIndex + 1, amount })}
                    onPress={() => onSelectSet(set)}
                    className="min-w-[72px] items-center justify-center rounded-lg border border-rule bg-card px-2"
                  >
                    <Text variant="heading" className="pt-0.5 text-[20px]">
                      {amount}
                    </Text>
                  </Touchable>
                );
              })}
          </View>
        )}
      </View>
    );
  });
}
