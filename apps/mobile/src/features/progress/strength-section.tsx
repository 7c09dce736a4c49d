import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { PersonalRecord } from '@/features/training/personal-records';
import { usePersonalRecords } from '@/features/training/use-personal-records';
import { useWeeklyVolume } from '@/features/training/use-weekly-volume';

import { listReachedSteps } from './progression-steps';
import { ProgressionRow, RecordRow } from './strength-rows';
import { VolumeCard } from './volume-card';

const VOLUME_WEEK_COUNT = 12;
const PREVIEW_ROW_COUNT = 3;

export function NoTrainingState(): ReactNode {
  const { t } = useTranslation('progress');
  return (
    <EmptyState icon={Dumbbell} title={t('strength.empty.title')} message={t('strength.empty.message')} />
  );
}

function StrengthPreview({ records }: { records: PersonalRecord[] }): ReactNode {
  const { t } = useTranslation('progress');
  const volumeQuery = useWeeklyVolume(VOLUME_WEEK_COUNT);
  const steps = listReachedSteps(records.map(({ exerciseId }) => exerciseId));

  return (
    <>
      <QueryState query={volumeQuery} skeletonHeights={[320]}>
        {(weeks) => <VolumeCard weeks={weeks} />}
      </QueryState>
      <View className="pt-2">
        <Text variant="heading" role="heading">
          {t('strength.steps')}
        </Text>
        {steps.slice(0, PREVIEW_ROW_COUNT).map((step) => (
          <ProgressionRow key={step.progressionId} step={step} />
        ))}
      </View>
      <View className="pt-2">
        <Text variant="heading" role="heading">
          {t('strength.latestRecords')}
        </Text>
        {records.slice(0, PREVIEW_ROW_COUNT).map((record) => (
          <RecordRow key={record.exerciseId} record={record} />
        ))}
        <ListRow icon={Trophy} title={t('strength.seeAll')} onPress={() => router.push('/strength')} />
      </View>
    </>
  );
}

export function StrengthSection(): ReactNode {
  const { t } = useTranslation('progress');
  const query = usePersonalRecords();
  return (
    <Section title={t('strength.title')}>
      <QueryState query={query} skeletonHeights={[320]}>
        {(records) => (records.length > 0 ? <StrengthPreview records={records} /> : <NoTrainingState />)}
      </QueryState>
    </Section>
  );
}
