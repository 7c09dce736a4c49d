import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { storeCheckIns } from '@/testing/check-in-fixtures';
import { createPlan } from '@/testing/plan-fixtures';
import { renderApp } from '@/testing/render-app';
import { press } from '@/testing/user';

import { setOutcome } from '../../../../../dev/fakes/outcomes';

const WEEKLY_CHECK_INS = [
  { date: '2026-12-21', weightKg: 79.7, waistCm: 90 },
  { date: '2026-12-28', weightKg: 79.4, waistCm: null },
  { date: '2027-01-04', weightKg: 79.1, waistCm: 88 },
];

function openProgress(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ url: '/progress', ...options });
}

function openProgressWithCheckIns(account: 'active' | 'expired' = 'active') {
  return openProgress({
    account,
    plan: createPlan({ startDate: '2026-12-14' }),
    prepare: ({ database }) => storeCheckIns(database, WEEKLY_CHECK_INS),
  });
}

function resumeApp(now: Date): void {
  jest.setSystemTime(now);
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener('active');
    }
  });
}

describe('Progress tab', () => {
  it('shows the latest weight and its change since day one', async () => {
    await openProgressWithCheckIns();

    expect(await screen.findByText('−0.9 kg')).toBeOnTheScreen();
  });

  it('skips a check-in without a waist in the waist chart', async () => {
    await openProgressWithCheckIns();
    const chart = await screen.findByRole('adjustable', { name: /^Waist chart/ });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ max: 1, text: /^90.cm on December 21/ });
  });

  it('opens the planned session of a calendar day', async () => {
    const { getPathname } = await openProgress();

    await press('button', 'Wednesday, January 13, Planned');

    await waitFor(() => expect(getPathname()).toMatch(/^\/plan-days\//));
  });

  it('marks yesterday as missed when the app resumes on the next day', async () => {
    await openProgress({ now: new Date(2027, 0, 11, 22) });
    await screen.findByLabelText('Monday, January 11, Today, Planned');

    resumeApp(new Date(2027, 0, 12, 7));

    expect(await screen.findByLabelText('Monday, January 11, Missed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday, January 12, Today, Rest')).toBeOnTheScreen();
  });

  it('shows the new date on Home when the app resumes on the next day', async () => {
    await renderApp({ now: new Date(2027, 0, 11, 22) });
    await screen.findByText('Monday, January 11');

    resumeApp(new Date(2027, 0, 12, 7));

    expect(await screen.findByText('Tuesday, January 12')).toBeOnTheScreen();
  });

  it('is locked for a free user', async () => {
    await openProgress({ account: 'free' });

    expect(await screen.findByText('See that it’s working')).toBeOnTheScreen();
    expect(screen.queryByText('Streak and calendar')).toBeNull();
  });

  it('keeps its charts after expiry, and opens the Paywall for a check-in', async () => {
    const { getPathname } = await openProgressWithCheckIns('expired');
    await screen.findByRole('adjustable', { name: /^Weight chart/ });

    await press('button', 'Check in');

    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });
});

describe('Steps and calories', () => {
  it('reads no health data until the user connects', async () => {
    const readDays = jest.fn();
    await openProgress({ prepare: async ({ services }) => Object.assign(services.activity, { readDays }) });

    await screen.findByRole('button', { name: 'Connect health data' });

    expect(readDays).not.toHaveBeenCalled();
  });

  it('charts 30 days after the user connects', async () => {
    await openProgress();
    await press('button', 'Connect health data');

    fireEvent.press(await screen.findByRole('radio', { name: '30 days' }));

    expect(screen.getByRole('adjustable', { name: /^Steps over the last 30 days/ })).toHaveAccessibilityValue(
      {
        max: 29,
      },
    );
  });

  it.each([
    { outcome: 'denied', title: 'Health access is off' },
    { outcome: 'empty', title: 'No activity found' },
  ] as const)('offers Connect in Settings when access is $outcome', async ({ outcome, title }) => {
    await openProgress({ prepare: async () => setOutcome('activity', outcome) });

    await press('button', 'Connect health data');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect in Settings' })).toBeOnTheScreen();
  });

  it('imports the days on resume after access is granted in Settings', async () => {
    await openProgress({ prepare: async () => setOutcome('activity', 'denied') });
    await press('button', 'Connect health data');
    await screen.findByText('Health access is off');

    setOutcome('activity', 'granted');
    resumeApp(new Date());

    expect(await screen.findByRole('adjustable', { name: /^Steps over the last 7 days/ })).toBeOnTheScreen();
  });

  it('says when the phone has no health store', async () => {
    await openProgress({ prepare: async () => setOutcome('activity', 'unavailable') });

    expect(await screen.findByText('Not available on this phone')).toBeOnTheScreen();
  });
});
