import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useDaySummaries } from '@/features/training/use-day-summaries';
import { useFormat } from '@/i18n/use-format';

import { RestDayRow, TrainingDayRow } from './day-row';
import type { PlanWeek } from './plan-weeks';

const SKELETON_HEIGHTS = [60, 28, 60, 28, 60, 28, 28];

function WeekHeading({ week }: { week: PlanWeek }): ReactNode {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormat();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-rule pb-2">
      <Text variant="heading" role="heading">
        {t('week', { number: week.number })}
      </Text>
      <Text variant="data" tone="muted">
        {`${formatDate(week.startDate, 'short')} – ${formatDate(week.endDate, 'short')}`}
      </Text>
    </View>
  );
}

export function WeekDays({ week, isPreview = false }: { week: PlanWeek; isPreview?: boolean }): ReactNode {
  const daysQuery = useDaySummaries(week.startDate, week.endDate);
  const trainingDays = daysQuery.data?.filter((day) => day.planDay?.template) ?? [];
  return (
    <View className={daysQuery.data ? undefined : 'gap-3'}>
      <WeekHeading week={week} />
      <QueryState query={daysQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(days) =>
          days.map((day) =>
            day.planDay?.template ? (
              <TrainingDayRow
                key={day.date}
                day={day}
                planDayId={day.planDay.id}
                template={day.planDay.template}
                sessionIndex={trainingDays.indexOf(day)}
                isPreview={isPreview}
              />
            ) : (
              <RestDayRow key={day.date} day={day} />
            ),
          )
        }
      </QueryState>
    </View>
  );
}
