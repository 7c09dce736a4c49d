import { toLocalDate } from '@aplomb/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ENTITLEMENT_REJECTION_CODES } from '@/db/outbox';
import type { OutboxEntry } from '@/db/schema/sync';
import { useFormat } from '@/i18n/use-format';

const MAX_LISTED_COUNT = 30;

// A generated row counts its updatedAt from the epoch, so it has no date to show.
const GENERATED_ROW_YEAR = '1970';

function needsEntitlement({ rejectionCode }: OutboxEntry): boolean {
  return ENTITLEMENT_REJECTION_CODES.some((code) => code === rejectionCode);
}

export function RejectedRows({ entries }: { entries: readonly OutboxEntry[] }): ReactNode {
  const { t } = useTranslation('sync');
  const { formatDate } = useFormat();

  return (
    <Section title={t('rejected.title')}>
      <Text variant="secondary">{t('rejected.message')}</Text>
      {entries.some(needsEntitlement) && (
        <Button
          label={t('rejected.renew')}
          variant="tinted"
          size="small"
          onPress={() => router.push('/paywall')}
        />
      )}
      <View>
        {entries.slice(0, MAX_LISTED_COUNT).map((entry) => (
          <ListRow
            key={`${entry.tableName}/${entry.rowId}`}
            title={t(`tables.${entry.tableName}`)}
            hint={t(needsEntitlement(entry) ? 'rejected.entitlement' : 'rejected.invalid')}
            value={
              entry.updatedAt.startsWith(GENERATED_ROW_YEAR)
                ? undefined
                : formatDate(toLocalDate(new Date(entry.updatedAt)), 'short')
            }
          />
        ))}
      </View>
      {entries.length > MAX_LISTED_COUNT && (
        <Text variant="secondary">{t('rejected.more', { count: entries.length - MAX_LISTED_COUNT })}</Text>
      )}
    </Section>
  );
}
