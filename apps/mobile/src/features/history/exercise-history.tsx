import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useExerciseResults } from '@/features/training/use-exercise-results';
import { useFormatAmount } from '@/features/training/use-format-amount';
import { useFormatSets } from '@/features/training/use-format-sets';
import { usePersonalRecords } from '@/features/training/use-personal-records';
import { useFormat } from '@/i18n/use-format';

const RECENT_SESSION_COUNT = 5;

export function ExerciseHistory({ exerciseId }: { exerciseId: string }): ReactNode {
  const { t } = useTranslation('history');
  const { formatDate } = useFormat();
  const formatAmount = useFormatAmount();
  const formatSets = useFormatSets();
  const record = usePersonalRecords({ exerciseIds: [exerciseId] }).data?.[0];
  const query = useExerciseResults(exerciseId, RECENT_SESSION_COUNT);

  return (
    <Section title={t('exercise.title')}>
      {record && (
        <Card accessible variant="tinted" className="flex-row items-center gap-4 py-3">
          <Icon icon={Trophy} size={28} tone="accent" />
          <View className="flex-1">
            <Text variant="overline" tone="accent">
              {t('exercise.record')}
            </Text>
            <Text variant="stat">{formatAmount(record, exerciseId)}</Text>
            <Text variant="hint">{formatDate(record.date, 'long')}</Text>
          </View>
        </Card>
      )}
      <QueryState query={query} skeletonHeights={[88, 56]}>
        {(results) => (
          <View>
            {results.length === 0 && !record && (
              <EmptyState
                icon={Trophy}
                title={t('exercise.empty.title')}
                message={t('exercise.empty.message')}
              />
            )}
            {results.map(({ sessionLogId, date, amounts }) => (
              <ListRow
                key={sessionLogId}
                title={formatDate(date, 'medium')}
                value={formatSets(amounts)}
                className="min-h-12"
                onPress={() => router.push(`/history/${sessionLogId}`)}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Section>
  );
}
