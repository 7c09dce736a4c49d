import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { LockedState } from '@/features/paywall/locked-state';
import type { SessionSummary } from '@/features/training/session-summaries';
import { useFormat } from '@/i18n/use-format';

import { SessionDetails } from './session-details';
import { StartDayButton } from './start-day-button';
import { usePlanDay, type PlanDaySummary } from './use-plan-day';
import { useSessionName } from './use-session-name';

function LoggedSessionRow({ session }: { session: SessionSummary }): ReactNode {
  const { t } = useTranslation('plan');
  return (
    <ListRow
      title={t(session.isExtra ? 'extraSession' : 'day.loggedSession')}
      hint={t('day.result', {
        completed: session.completedSetCount,
        planned: session.plannedSetCount,
        xp: session.xp,
      })}
      onPress={() => router.push(`/history/${session.id}`)}
      className="rounded-xl border bg-card px-3.5"
    />
  );
}

function DayContent({ day }: { day: PlanDaySummary }): ReactNode {
  const { t } = useTranslation('plan');
  const { isLocked, template } = day.planDay;
  if (isLocked) return <LockedState title={t('locked.title')} message={t('locked.message')} />;

  const finishedSessions = [day.session ?? [], day.extraSessions].flat().filter((session) => session.endedAt);
  return (
    <>
      {finishedSessions.length > 0 && (
        <View className="gap-2">
          {finishedSessions.map((session) => (
            <LoggedSessionRow key={session.id} session={session} />
          ))}
        </View>
      )}
      {template ? (
        <SessionDetails template={template} />
      ) : (
        <EmptyState icon={Moon} title={t('day.restTitle')} message={t('day.restMessage')} />
      )}
    </>
  );
}

function MissingDay(): ReactNode {
  const { t } = useTranslation('plan');
  return (
    <EmptyState
      icon={CalendarX}
      title={t('day.missingTitle')}
      message={t('day.missingMessage')}
      action={{ label: t('day.openPlan'), onPress: () => router.dismissTo('/plan') }}
    />
  );
}

function DayHeader({ day }: { day: PlanDaySummary }): ReactNode {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormat();
  const getSessionName = useSessionName();
  const { planDay, status } = day;
  const hasOutcome = status !== 'pending' && status !== 'rest';
  return (
    <Header
      overline={formatDate(day.date, hasOutcome ? 'medium' : 'full')}
      title={planDay.template ? getSessionName(planDay.template.nameKey) : t('title')}
      right={
        hasOutcome && <Tag label={t(`status.${status}`)} tone={status === 'done' ? 'accent' : 'warning'} />
      }
    />
  );
}

export function PlanDayScreen(): ReactNode {
  const { t } = useTranslation('plan');
  const { id } = useLocalSearchParams<{ id: string }>();
  const dayQuery = usePlanDay(id);
  const day = dayQuery.data;
  return (
    <Screen
      header={day ? <DayHeader day={day} /> : <Header title={t('title')} />}
      footer={day?.planDay.template && <StartDayButton day={day} />}
    >
      <QueryState query={dayQuery} skeletonHeights={[76, 180, 320]}>
        {(loadedDay) => (loadedDay ? <DayContent day={loadedDay} /> : <MissingDay />)}
      </QueryState>
    </Screen>
  );
}
