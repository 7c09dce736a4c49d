import { EXERCISES, getExerciseText } from '@aplomb/catalog';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { useVideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

import { storeEntitlement } from '@/db/entitlement';
import { readRows } from '@/db/reads';
import { setLogs } from '@/db/schema/sessions';
import { readDaySummaries } from '@/features/training/day-summaries';
import { readTrainingStats } from '@/features/training/training-stats';
import { mockServer } from '@/testing/mock-server';
import { createPlan, createTemplate } from '@/testing/plan-fixtures';
import { createEntitlement, renderApp } from '@/testing/render-app';
import { logSets, startPlannedSession } from '@/testing/session-fixtures';

import { useOutcomes } from '../../../../../dev/fakes/outcomes';
import { TAP_GUARD_MS } from './tap-guard';
import { REST_NOTIFICATION_ID } from './use-rest-notification';

const TODAY = '2027-01-11';
const HOLD_TEMPLATE = createTemplate({
  items: [{ exerciseId: 'plank', sets: 2, targetSeconds: 30, restSec: 60 }],
});

/** Opens the player, offline, on today's session of four exercises with three sets each. */
function renderPlayer({ loggedSetCount = 0, template = createTemplate(), isExpired = false } = {}) {
  return renderApp({
    url: '/session',
    plan: createPlan({ startDate: TODAY, template }),
    prepare: async ({ database }) => {
      await logSets(database, await startPlannedSession(database, TODAY), loggedSetCount);
      if (isExpired) await storeEntitlement(database, createEntitlement('expired'));
    },
  });
}

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name: string | RegExp): Promise<void> {
  await screen.findByRole('button', { name });
  await advanceTime(TAP_GUARD_MS);
  fireEvent.press(screen.getByRole('button', { name }));
}

/** The clock moves on while no timer runs, as on a locked phone, and then the app becomes active. */
function suspendApp(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs);
  const subscriptions = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change');
  return act(async () => {
    subscriptions.forEach(([, listener]) => listener('active'));
    await jest.advanceTimersByTimeAsync(0);
  });
}

describe('a set', () => {
  it('acceptance check 5: logging a set starts the rest timer at restSec, and Skip moves to the next set', async () => {
    await renderPlayer();

    await pressButton('Log set');
    expect(await screen.findByRole('timer', { name: 'Rest, 1:30' })).toBeOnTheScreen();
    await pressButton('Skip rest');

    expect(await screen.findByText('Set 2 of 3')).toBeOnTheScreen();
  });

  it('is saved while the server accepts requests and never responds', async () => {
    const { database, restart } = await renderPlayer();
    mockServer({ 'POST /sync': () => new Promise(() => undefined) });
    await restart('/session');

    await pressButton('Log set');

    await screen.findByRole('timer', { name: 'Rest, 1:30' });
    expect(await readRows(database, setLogs)).toHaveLength(1);
  });

  it('acceptance check 10: logging a set works without a connection', async () => {
    const { database } = await renderPlayer();

    await pressButton('Increase: Reps');
    await pressButton('Log set');

    expect(await screen.findByText('11 reps logged')).toBeOnTheScreen();
    expect(await readRows(database, setLogs)).toMatchObject([{ exerciseId: 'push-up', reps: 11 }]);
  });

  it('is logged once on a double tap', async () => {
    const { database } = await renderPlayer();

    await pressButton('Log set');
    fireEvent.press(screen.getByRole('button', { name: 'Log set' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Skip rest' }));
    await advanceTime(TAP_GUARD_MS);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(await readRows(database, setLogs)).toHaveLength(1);
  });

  it('refuses 201 reps in place', async () => {
    await renderPlayer();

    fireEvent.changeText(await screen.findByLabelText('Reps'), '201');

    expect(screen.getByText('Reps: enter a whole number from 0 to 200.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log set' })).toBeDisabled();
  });

  it('keeps its value and says so when the save fails', async () => {
    const { database } = await renderPlayer();
    fireEvent.changeText(await screen.findByLabelText('Reps'), '14');
    await database.run('pragma query_only = true');

    await pressButton('Log set');

    expect(await screen.findByText('That couldn’t be saved. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('14');
  });

  it('acceptance check 6: a pull exercise swaps to pull exercises that fit the equipment, and the log records swappedFrom', async () => {
    const { database } = await renderPlayer({ loggedSetCount: 3 });
    await pressButton('Skip rest');
    await screen.findByRole('button', { name: 'Log set' });

    await pressButton('Swap');
    const labels = (await screen.findAllByRole('button', { name: /, (Easier|Same level|Harder), / })).map(
      (option) => option.props.accessibilityLabel,
    );
    const listed = EXERCISES.filter(({ id }) =>
      labels.some((label) => label.startsWith(`${getExerciseText(id, 'en').name},`)),
    );
    expect(new Set(listed.map(({ pattern }) => pattern))).toEqual(new Set(['pull']));
    expect(new Set(listed.flatMap(({ equipment }) => equipment))).toEqual(new Set(['floor', 'bar']));

    await pressButton(/^Chin-up, Easier/);
    await screen.findByRole('heading', { name: 'Chin-up' });
    await pressButton('Log set');
    await screen.findByRole('timer');
    expect(await readRows(database, setLogs)).toContainEqual(
      expect.objectContaining({ exerciseId: 'chin-up', swappedFrom: 'pull-up' }),
    );
  });

  it('logs the measured seconds of a hold that stops early', async () => {
    const { database } = await renderPlayer({ template: HOLD_TEMPLATE });

    await pressButton('Start timer');
    await screen.findByRole('timer', { name: 'Get ready, 3' });
    await advanceTime(3000);
    await advanceTime(18_000);
    await pressButton('Stop');
    await pressButton('Log set');

    await screen.findByRole('button', { name: 'Skip rest' });
    expect(await readRows(database, setLogs)).toMatchObject([{ reps: null, seconds: 18 }]);
  });

  it('leaves the audio of other apps playing', async () => {
    await renderPlayer();
    await screen.findByRole('button', { name: 'Log set' });

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
    );
    expect(jest.mocked(useVideoPlayer).mock.results.at(-1)?.value).toMatchObject({
      muted: true,
      audioMixingMode: 'mixWithOthers',
    });
  });
});

describe('a rest', () => {
  it('shows 20 of 90 seconds after 10 seconds on screen and 60 with the screen locked', async () => {
    await renderPlayer({ loggedSetCount: 1 });
    await screen.findByRole('timer');
    await advanceTime(10_000);

    await suspendApp(60_000);

    expect(screen.getByRole('timer', { name: 'Rest, 0:20' })).toBeOnTheScreen();
  });

  it('is over when the screen is unlocked after its end', async () => {
    await renderPlayer({ loggedSetCount: 1 });
    await screen.findByRole('timer');

    await suspendApp(120_000);

    expect(await screen.findByText('Set 2 of 3')).toBeOnTheScreen();
  });

  it('re-renders only the timer on a tick', async () => {
    await renderPlayer({ loggedSetCount: 1 });
    const timer = await screen.findByRole('timer');
    await advanceTime(5000);
    const listHostElements = (root: typeof timer) =>
      root.findAll((element) => typeof element.type === 'string');
    const previousProps = new Map(listHostElements(screen.root).map((element) => [element, element.props]));

    await advanceTime(1000);

    const renderedElements = listHostElements(screen.root).filter(
      (element) => previousProps.get(element) !== element.props,
    );
    const timerElements = listHostElements(timer);
    expect(within(timer).getByText('1:24')).toBeOnTheScreen();
    expect(renderedElements.filter((element) => !timerElements.includes(element))).toHaveLength(0);
  });

  it('moves its notification when it is extended', async () => {
    const { services } = await renderPlayer({ loggedSetCount: 1 });

    await pressButton('+15 s');

    await waitFor(() =>
      expect(services.notifier.listScheduled().filter(({ id }) => id === REST_NOTIFICATION_ID)).toMatchObject(
        [{ timestamp: new Date(2027, 0, 11, 9, 1, 46).getTime(), body: 'Up next: Push-up, 10\u00a0reps' }],
      ),
    );
  });

  it('leaves no notification when the session is finished during it', async () => {
    const { services } = await renderPlayer({ loggedSetCount: 1 });
    await pressButton('Skip rest');
    await pressButton('Log set');
    await waitFor(async () =>
      expect(await services.notifier.listScheduledIds()).toContain(REST_NOTIFICATION_ID),
    );

    await pressButton('Finish now');
    await pressButton('Finish session');

    await screen.findByRole('heading', { name: 'Partial session' });
    expect(await services.notifier.listScheduledIds()).not.toContain(REST_NOTIFICATION_ID);
  });

  it('offers to allow exact alarms when Android denies them', async () => {
    await renderPlayer();
    useOutcomes.setState({ exactAlarms: 'denied' });

    await pressButton('Log set');

    expect(await screen.findByRole('button', { name: 'Allow' })).toBeOnTheScreen();
  });
});

describe('a session', () => {
  it('acceptance check 7: finishing 12 sets earns 170 XP, marks the day done and adds 1 to the streak', async () => {
    const { database } = await renderPlayer({ loggedSetCount: 11 });
    await pressButton('Skip rest');
    await pressButton('Log set');

    await pressButton('Finish session');

    expect(await screen.findByText('+170')).toBeOnTheScreen();
    expect(await screen.findByText('Day one')).toBeOnTheScreen();
    expect(await readTrainingStats(database, TODAY)).toMatchObject({ totalXp: 170, streak: 1 });
    expect(
      await readDaySummaries(database, { startDate: TODAY, endDate: TODAY, today: TODAY }),
    ).toMatchObject([{ status: 'done' }]);
  });

  it('says what finishing early earns', async () => {
    await renderPlayer({ loggedSetCount: 4 });

    await pressButton('Finish now');

    expect(await screen.findByText(/4 of 12 sets earn 40 XP\. 2 more sets/)).toBeOnTheScreen();
    await pressButton('Keep training');
  });

  it('stays open after going back, and the bar on the tabs returns to it', async () => {
    await renderPlayer({ loggedSetCount: 7 });
    await pressButton('Back, keeping the session open');
    fireEvent.press(await screen.findByRole('tab', { name: 'Plan' }));

    await pressButton(/^Return to .*, 7\/12 sets/);

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
  });

  it('can be finished after the entitlement expires', async () => {
    await renderPlayer({ loggedSetCount: 11, isExpired: true });
    await pressButton('Skip rest');
    await pressButton('Log set');

    await pressButton('Finish session');

    expect(await screen.findByRole('heading', { name: 'Session done' })).toBeOnTheScreen();
  });

  it('closes by itself when the app resumes 6 hours after the last set', async () => {
    await renderPlayer({ loggedSetCount: 7 });
    await screen.findByRole('timer');

    await suspendApp(6 * 60 * 60 * 1000 + 1000);

    expect(await screen.findByText('+120')).toBeOnTheScreen();
  });
});
