import { getSessionOutcome } from '@aplomb/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSessionName } from '@/features/plan/use-session-name';
import { getDurationMinutes, type SessionSummary } from '@/features/training/session-summaries';
import { useFormat } from '@/i18n/use-format';

export function HistoryRow({ session }: { session: SessionSummary }): ReactNode {
  const { t } = useTranslation(['history', 'session', 'common']);
  const { formatDate } = useFormat();
  const name = useSessionName()(session.nameKey);
  const sets = t('session:header.sets', { count: session.completedSetCount, total: session.plannedSetCount });
  const details = `${sets} · ${t('common:minutes', { count: getDurationMinutes(session) })}`;
  const xp = t('session:summary.xp', { xp: session.xp });
  const isPartial = getSessionOutcome(session) === 'partial';
  const plannedStatus = isPartial ? t('status.partial') : null;
  const status = session.isExtra ? t('status.extra') : plannedStatus;

  return (
    <Touchable
      label={[formatDate(session.date, 'full'), name, status, details, xp].filter(Boolean).join(', ')}
      onPress={() => router.push(`/history/${session.id}`)}
      className="flex-row items-center gap-3 border-b border-rule py-2.5"
    >
      <View className="min-w-12 items-center rounded-lg border border-rule bg-card px-1 pt-1">
        <Text variant="overline" className="tracking-[0px]">
          {formatDate(session.date, 'weekdayShort')}
        </Text>
        <Text variant="heading">{Number(session.date.slice(-2))}</Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{name}</Text>
        <Text variant="secondary">{details}</Text>
      </View>
      <View className="items-end gap-0.5">
        <Text variant="data" tone="accent">
          {xp}
        </Text>
        {status && (
          <Text variant="overline" tone={session.isExtra ? 'info' : 'warning'} className="tracking-[0.5px]">
            {status}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
