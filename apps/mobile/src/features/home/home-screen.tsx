import { addDays, DAYS_PER_WEEK } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { QueryState } from '@/components/ui/states';
import { LevelBar } from '@/features/achievements/level-bar';
import { CheckInDueCard } from '@/features/check-in/check-in-due-card';
import { MacroSummaryCard } from '@/features/nutrition/macro-summary-card';
import { useAccess } from '@/features/paywall/use-access';
import { AdaptationNotice } from '@/features/plan/adaptation-notice';
import { ProjectionLinkRow } from '@/features/projection/projection-link-row';
import { useDaySummaries } from '@/features/training/use-day-summaries';
import { useSessionInProgress } from '@/features/training/use-session-in-progress';
import { useClock } from '@/hooks/use-clock';
import { useActivePlan } from '@/hooks/use-plans';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';
import { getHomeState } from './home-state';
import { StreakBadge } from './streak-badge';
import { TodayCard } from './today-card';
import { WeekSection } from './week-section';

function getDayPeriod(nowMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const { formatDate } = useFormat();
  const today = useToday();
  const dayPeriod = useClock(getDayPeriod);
  const { status: accessStatus } = useAccess();
  const { data: plan } = useActivePlan();
  const { data: sessionInProgress } = useSessionInProgress();
  const daysQuery = useDaySummaries(addDays(today, -DAYS_PER_WEEK), addDays(today, DAYS_PER_WEEK));

  return (
    <Screen
      isTab
      header={
        <TabHeader
          overline={formatDate(today, 'full')}
          title={t(`greeting.${dayPeriod}`)}
          right={<StreakBadge />}
        />
      }
      contentClassName="gap-5 pt-0"
    >
      <LevelBar />
      <QueryState query={daysQuery} skeletonHeights={[360, 90]}>
        {(days) =>
          plan &&
          sessionInProgress !== undefined && (
            <>
              <TodayCard
                state={getHomeState({ today, accessStatus, plan, days, sessionInProgress })}
                plan={plan}
                days={days}
                today={today}
              />
              <WeekSection days={days} today={today} />
            </>
          )
        }
      </QueryState>
      <AdaptationNotice />
      <CheckInDueCard />
      <MacroSummaryCard />
      <ProjectionLinkRow />
    </Screen>
  );
}
