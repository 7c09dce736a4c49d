import type { LocalDate } from '@aplomb/core';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AthleteStill } from '@/components/ui/athlete-still';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { Plan } from '@/db/schema/plans';
import { useStartRegeneration } from '@/features/onboarding/use-start-regeneration';
import { useSessionName } from '@/features/plan/use-session-name';
import type { DaySummary } from '@/features/training/day-summaries';
import type { SessionSummary } from '@/features/training/session-summaries';
import { useStartSession } from '@/features/training/use-start-session';
import { useFormat } from '@/i18n/use-format';
import { ExtraSessionButton } from './extra-session-button';
import { findNextTrainingDay, type HomeState, type TrainingDay } from './home-state';
import { SessionOutline } from './session-outline';
import { TodayFrame } from './today-frame';
import { TrainingDayRow } from './training-day-row';

interface TodayCardProps {
  state: HomeState;
  plan: Plan;
  days: readonly DaySummary[];
  today: LocalDate;
}

function NextSessionRow({ days, today }: Pick<TodayCardProps, 'days' | 'today'>): ReactNode {
  const { t } = useTranslation('home');
  const day = findNextTrainingDay(days, today);
  return (
    day && (
      <TrainingDayRow
        day={day}
        prefix={t('next')}
        onPress={() => router.push(`/plan-days/${day.id}`)}
        className="border-b-0 border-t pb-0"
      />
    )
  );
}

export function TodayCard({ state, plan, days, today }: TodayCardProps): ReactNode {
  const { t } = useTranslation(['home', 'common', 'plan', 'paywall']);
  const { formatDate } = useFormat();
  const getSessionName = useSessionName();
  const { startSession, isPending } = useStartSession();
  const startRegeneration = useStartRegeneration();

  const { focus, sessionsPerWeek } = plan.requestSnapshot;
  const focusPicture = <AthleteStill name={focus} className="h-[124px]" />;
  const restPicture = <AthleteStill name="rest" className="h-24" />;
  const describeDay = ({ template }: TrainingDay) =>
    `${t('common:minutes', { count: template.estimatedMinutes })} · ${t('plan:exerciseCount', { count: template.items.length })}`;
  const describeSets = (session: SessionSummary) =>
    t('sets', { count: session.completedSetCount, total: session.plannedSetCount });
  const describeResult = (session: SessionSummary) =>
    `${describeSets(session)} · ${t('xp', { xp: session.xp })}`;

  switch (state.name) {
    case 'training':
      return (
        <TodayFrame
          overline={t('training.overline')}
          title={getSessionName(state.day.template.nameKey)}
          details={describeDay(state.day)}
          picture={focusPicture}
        >
          <SessionOutline day={state.day} />
          <Button
            label={t('training.action')}
            icon={Play}
            isBusy={isPending}
            onPress={() => startSession(state.day)}
          />
        </TodayFrame>
      );
    case 'inProgress':
      return (
        <TodayFrame
          overline={t('inProgress.overline')}
          title={getSessionName(state.session.nameKey)}
          details={describeSets(state.session)}
          picture={focusPicture}
        >
          <ProgressBar
            label={describeSets(state.session)}
            fraction={state.session.completedSetCount / state.session.plannedSetCount}
          />
          <Button label={t('inProgress.action')} icon={Play} onPress={() => router.navigate('/session')} />
        </TodayFrame>
      );
    case 'done':
      return (
        <TodayFrame
          overline={t('done.overline')}
          title={getSessionName(state.session.nameKey)}
          details={describeResult(state.session)}
          picture={restPicture}
        >
          <Button
            label={t('done.action')}
            variant="outline"
            size="small"
            onPress={() => router.push(`/history/${state.session.id}`)}
          />
          <NextSessionRow days={days} today={today} />
        </TodayFrame>
      );
    case 'partial':
      return (
        <TodayFrame
          overline={t('partial.overline')}
          tone="warning"
          title={getSessionName(state.session.nameKey)}
          details={`${describeResult(state.session)}\n${t('partial.details')}`}
          picture={focusPicture}
        >
          <Button
            label={t('partial.action')}
            icon={Play}
            isBusy={isPending}
            onPress={() => startSession(state.day)}
          />
        </TodayFrame>
      );
    case 'rest':
      return (
        <TodayFrame
          overline={t('rest.overline')}
          title={t('rest.title')}
          details={t('rest.details')}
          picture={restPicture}
        >
          <NextSessionRow days={days} today={today} />
          <ExtraSessionButton days={days} />
        </TodayFrame>
      );
    case 'notStarted':
      return (
        <TodayFrame
          overline={t('notStarted.overline', { weekday: formatDate(state.day.date, 'weekday') })}
          title={getSessionName(state.day.template.nameKey)}
          details={describeDay(state.day)}
          picture={focusPicture}
        >
          <SessionOutline day={state.day} />
          <ExtraSessionButton days={days} />
        </TodayFrame>
      );
    case 'finished':
      return (
        <TodayFrame
          overline={t('finished.overline', { weekCount: plan.weeks })}
          title={t('plan:finished.title')}
          details={t('plan:finished.message')}
          picture={<AthleteStill name="welcome" className="h-[124px]" />}
        >
          <Button label={t('plan:finished.action')} onPress={startRegeneration} />
        </TodayFrame>
      );
    case 'free':
      return (
        <TodayFrame
          overline={t('free.overline')}
          title={t(`common:focus.${focus}`)}
          details={t('free.details', { weekCount: plan.weeks, sessionsPerWeek })}
          picture={focusPicture}
        >
          <Button label={t('free.action')} onPress={() => router.push('/paywall')} />
          <Button
            label={t('free.preview')}
            variant="outline"
            size="small"
            onPress={() => router.navigate('/plan')}
          />
        </TodayFrame>
      );
    case 'expired':
      return (
        <TodayFrame
          overline={t('paywall:productName')}
          tone="warning"
          title={t('paywall:expired.title')}
          details={t('paywall:expired.message')}
          picture={restPicture}
        >
          <Button label={t('paywall:expired.action')} onPress={() => router.push('/paywall')} />
        </TodayFrame>
      );
  }
}
