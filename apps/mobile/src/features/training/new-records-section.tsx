import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { ExerciseRow } from '@/features/exercises/exercise-row';

import type { StoredSession } from './session-store';
import { useFormatAmount } from './use-format-amount';
import { useNewRecords } from './use-new-records';

export function NewRecordsSection({ session }: { session: StoredSession }): ReactNode {
  const { t } = useTranslation('session');
  const formatAmount = useFormatAmount();
  const records = useNewRecords(session);
  if (records.length === 0) return null;

  return (
    <Section title={t('record.title', { count: records.length })} className="gap-1">
      <View>
        {records.map((record) => (
          <ExerciseRow
            key={record.exerciseId}
            exerciseId={record.exerciseId}
            hint={t('record.change', { amount: formatAmount(record), previousValue: record.previousValue })}
            right={<Icon icon={Trophy} tone="accent" />}
          />
        ))}
      </View>
    </Section>
  );
}
