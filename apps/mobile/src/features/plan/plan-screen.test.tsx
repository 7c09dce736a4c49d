import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Queryable } from '@/db/database';
import type { Adaptation } from '@/db/schema/plans';
import { finishSession } from '@/features/training/session-store';
import { readSessionInProgress } from '@/features/training/session-summaries';
import { createPlan } from '@/testing/plan-fixtures';
import { renderApp } from '@/testing/render-app';
import { logSets, startPlannedSession } from '@/testing/session-fixtures';

/** The default date, Monday 11 January 2027, is the first day of this plan's week 2. */
const WEEK_2_PLAN = { startDate: '2027-01-04' };

async function logSession(database: Queryable, date: string, setCount: number): Promise<void> {
  const nowMs = Date.now();
  jest.setSystemTime(new Date(`${date}T08:00:00`));
  const sessionLogId = await startPlannedSession(database, date);
  await logSets(database, sessionLogId, setCount);
  await finishSession(database, sessionLogId);
  jest.setSystemTime(nowMs);
}

describe('Plan tab', () => {
  it('acceptance check 4: week 2 is blurred for a free user, and a tap opens the Paywall', async () => {
    const { getPathname } = await renderApp({ url: '/plan', account: 'free' });
    const week = await screen.findByRole('button', { name: /^Week 2, locked/ });
    expect(within(week).getByTestId('week-blur')).toBeOnTheScreen();

    fireEvent.press(week);

    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });

  it('opens a 52-week plan at the current week, without rendering distant weeks', async () => {
    await renderApp({ url: '/plan', plan: createPlan({ startDate: '2026-06-15', weeks: 52 }) });

    expect(await screen.findByRole('tab', { name: /^Week 31,/, selected: true })).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { name: /^Week/ })).toHaveLength(7);
  });

  it('shows the status of each day in a selected week', async () => {
    await renderApp({
      url: '/plan',
      plan: createPlan(WEEK_2_PLAN),
      prepare: async ({ database }) => {
        await logSession(database, '2027-01-04', 12);
        await logSession(database, '2027-01-06', 2);
      },
    });

    fireEvent.press(await screen.findByRole('tab', { name: 'Week 1, 1 of 4 sessions done' }));

    expect(await screen.findByRole('button', { name: /January 4, .* Done$/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday, January 5, Rest')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /January 6, .* Partial$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /January 8, .* Missed$/ })).toBeOnTheScreen();
  });

  it('explains each change of the weekly adaptation in one sentence', async () => {
    const adaptations: Adaptation[] = [
      { weekIndex: 1, kind: 'repeated', exerciseId: 'plank', nextExerciseId: 'plank' },
      { weekIndex: 1, kind: 'lowered', exerciseId: 'pull-up', nextExerciseId: 'chin-up' },
    ];

    await renderApp({ url: '/plan', plan: createPlan({ ...WEEK_2_PLAN, adaptations }) });

    expect(
      await screen.findByText(/^Chin-up replaces Pull-up, because you were under 80%/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Plank: same target again, because/)).toBeOnTheScreen();
  });

  it('offers the next plan once the plan has ended', async () => {
    const { getPathname } = await renderApp({ url: '/plan', plan: createPlan({ startDate: '2026-09-07' }) });

    fireEvent.press(await screen.findByRole('button', { name: 'Build my next plan' }));

    await waitFor(() => expect(getPathname()).toBe('/onboarding'));
  });

  it('opens the Paywall when an expired user regenerates', async () => {
    const { getPathname } = await renderApp({ url: '/plan', account: 'expired' });

    fireEvent.press(await screen.findByRole('button', { name: /^Regenerate plan/ }));

    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });
});

describe('day details', () => {
  it.each([
    { day: 'today', dayIndex: 7, label: 'Start session', isExtra: false },
    { day: 'a missed day', dayIndex: 0, label: 'Run as extra session', isExtra: true },
  ])('starts the session of $day with isExtra $isExtra', async ({ dayIndex, label, isExtra }) => {
    const plan = createPlan(WEEK_2_PLAN);
    const { database, getPathname } = await renderApp({ url: `/plan-days/${plan.days[dayIndex]?.id}`, plan });

    fireEvent.press(await screen.findByRole('button', { name: label }));

    await waitFor(() => expect(getPathname()).toBe('/session'));
    expect(await readSessionInProgress(database)).toMatchObject({ isExtra });
  });

  it('is read-only for a free user', async () => {
    const plan = createPlan({ startDate: '2027-01-11', isLocked: true });
    const { getPathname } = await renderApp({ url: `/plan-days/${plan.days[0]?.id}`, account: 'free', plan });
    expect(await screen.findByRole('button', { name: /^Push-up/ })).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Unlock to train' }));

    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });

  it('reports a day that no plan has', async () => {
    await renderApp({ url: '/plan-days/unknown' });

    expect(await screen.findByRole('heading', { name: 'Day not found' })).toBeOnTheScreen();
  });
});

describe('plan preview', () => {
  it('lists the exercises of week 1 and leads to the Paywall', async () => {
    const { getPathname } = await renderApp({ url: '/plan-preview', account: 'free' });
    expect(await screen.findAllByText(/^Push-up · Pull-up/)).toHaveLength(4);

    fireEvent.press(screen.getByRole('button', { name: 'Unlock the full plan' }));

    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });
});
