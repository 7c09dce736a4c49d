import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSessionName } from '@/features/plan/use-session-name';
import { useSessionInProgress } from '@/features/training/use-session-in-progress';
import { useStoredSession } from '@/features/training/use-stored-session';
import { useFormat } from '@/i18n/use-format';

import { useRemainingSeconds } from './use-remaining-seconds';

function RestClock({ endsAt }: { endsAt: number }): ReactNode {
  const { formatClock } = useFormat();
  const remainingSeconds = useRemainingSeconds(endsAt);
  if (remainingSeconds === 0) return null;
  return (
    <Text variant="heading" tone="accent" style={{ fontVariant: ['tabular-nums'] }}>
      {formatClock(remainingSeconds)}
    </Text>
  );
}

export function ResumeSessionBar(): ReactNode {
  const { t } = useTranslation('session');
  const getSessionName = useSessionName();
  const summary = useSessionInProgress().data;
  const rest = useStoredSession(summary?.id ?? null).data?.progress.rest;
  if (!summary) return null;

  const name = getSessionName(summary.nameKey);
  const sets = t('header.sets', { count: summary.completedSetCount, total: summary.plannedSetCount });
  return (
    <View className="bg-background px-3 py-2">
      <Touchable
        label={t('resume.label', { name, sets })}
        onPress={() => router.navigate('/session')}
        className="flex-row items-center gap-3 rounded-[14px] border border-accent/40 bg-card py-2 pl-4 pr-2"
      >
        <View className="flex-1">
          <Text variant="overline" tone="accent" numberOfLines={1} className="tracking-[1px]">
            {`${t('resume.inProgress')} · ${sets}`}
          </Text>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
        </View>
        {rest && <RestClock endsAt={rest.endsAt} />}
        <View className="size-10 items-center justify-center rounded-[10px] bg-accent">
          <Icon icon={Play} size={18} tone="on-accent" strokeWidth={2.5} />
        </View>
      </Touchable>
    </View>
  );
}
