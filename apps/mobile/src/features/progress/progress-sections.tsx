import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ActivitySection } from '@/features/activity/activity-section';
import { useCheckInDueDate } from '@/features/check-in/use-check-in-due-date';
import type { CurrentProjection } from '@/features/projection/current-projection';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import type { BodyProgress } from './body-progress';
import { ComparisonSection } from './comparison-section';
import { StreakCard } from './streak-card';
import { StrengthSection } from './strength-section';
import { TrainingCalendar } from './training-calendar';
import { useMeasurements } from './use-measurements';
import { WaistCard } from './waist-card';
import { WeightCard } from './weight-card';

function CheckInHistoryRow(): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormat();
  const today = useToday();
  const dueDate = useCheckInDueDate() ?? today;
  return (
    <ListRow
      icon={Weight}
      title={t('checkIns.title')}
      hint={dueDate > today ? t('checkIns.next', { date: formatDate(dueDate, 'full') }) : t('checkIns.due')}
      onPress={() => router.push('/check-ins')}
    />
  );
}

interface ProgressSectionsProps {
  progress: BodyProgress;
  projection: CurrentProjection;
}

export function ProgressSections({ progress, projection }: ProgressSectionsProps): ReactNode {
  const { t } = useTranslation('progress');
  const measurements = useMeasurements(progress);

  return (
    <View className="gap-8">
      <View className="gap-1">
        <WeightCard progress={progress} projection={projection} measurements={measurements} />
        <CheckInHistoryRow />
      </View>
      <Section title={t('calendar.title')}>
        <StreakCard />
        <TrainingCalendar dayOneDate={progress.dayOne.date} />
        <ListRow
          icon={History}
          title={t('calendar.history')}
          className="border-t"
          onPress={() => router.push('/history')}
        />
      </Section>
      <View className="gap-3">
        <ComparisonSection progress={progress} projection={projection} />
        <WaistCard
          key={measurements.period}
          checkIns={measurements.query.data ?? []}
          {...measurements.dates}
        />
      </View>
      <StrengthSection />
      <ActivitySection />
    </View>
  );
}
