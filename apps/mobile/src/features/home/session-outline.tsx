import { getExerciseText } from '@aplomb/catalog';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import { useFormatTarget } from '@/features/exercises/use-format-target';
import { useFormat } from '@/i18n/use-format';
import type { TrainingDay } from './home-state';

const SHOWN_ITEM_COUNT = 3;

/** The first exercises of a session. It opens the day's details. */
export function SessionOutline({ day }: { day: TrainingDay }): ReactNode {
  const { t } = useTranslation('home');
  const { locale } = useFormat();
  const formatTarget = useFormatTarget();
  const { items } = day.template;
  return (
    <Touchable label={t('seeSession')} onPress={() => router.push(`/plan-days/${day.id}`)}>
      {items.slice(0, SHOWN_ITEM_COUNT).map((item) => (
        <View key={item.exerciseId} className="flex-row items-center gap-2 border-t border-rule py-0.5">
          <ExercisePoster exerciseId={item.exerciseId} className="w-[52px]" />
          <Text className="flex-1 text-[14px] leading-[18px]" numberOfLines={2}>
            {getExerciseText(item.exerciseId, locale).name}
          </Text>
          <Text variant="data" tone="muted">
            {formatTarget(item)}
          </Text>
        </View>
      ))}
      {items.length > SHOWN_ITEM_COUNT && (
        <Text variant="secondary" className="border-t border-rule pt-2 underline">
          {t('moreExercises', { count: items.length - SHOWN_ITEM_COUNT })}
        </Text>
      )}
    </Touchable>
  );
}
