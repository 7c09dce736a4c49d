import { addDays } from '@aplomb/core';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { PAGE_SIZE } from '@/db/reads';
import { sessionLogs, setLogs } from '@/db/schema/sessions';
import { writeRows } from '@/db/writes';
import { finishSession } from '@/features/training/session-store';
import { renderApp } from '@/testing/render-app';
import { logSets, startPlannedSession } from '@/testing/session-fixtures';
import { createSessionRows } from '@/testing/sync-rows';

const TODAY = '2027-01-11';
const LONG_HISTORY_COUNT = 2 * PAGE_SIZE + 5;
const FIRST_SET = /^Correct Push-up, set 1/;

/** Six of twelve sets: 100 push-ups by mistake, and then five sets of 10 reps. */
async function playSession({ database }: { database: Database }): Promise<void> {
  const sessionLogId = await startPlannedSession(database, TODAY);
  await logSets(database, sessionLogId, 1, 100);
  await logSets(database, sessionLogId, 5);
  await finishSession(database, sessionLogId);
}

/** LONG_HISTORY_COUNT sessions on consecutive days, and a later one that closed without a set. */
async function storeLongHistory({ database }: { database: Database }): Promise<void> {
  const rows = Array.from({ length: LONG_HISTORY_COUNT + 1 }, (_, index) =>
    createSessionRows(index === 0 ? 0 : 1, { date: addDays(TODAY, -1 - index) }),
  );
  await writeRows(
    database,
    sessionLogs,
    rows.map(({ session }) => session),
  );
  await writeRows(
    database,
    setLogs,
    rows.flatMap(({ sets }) => sets),
  );
}

function getList() {
  return screen.UNSAFE_getByType(FlashList);
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('session history', () => {
  it('explains that it is empty', async () => {
    await renderApp({ url: '/history' });

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });

  it('counts every session while only the first page is loaded', async () => {
    await renderApp({ url: '/history', prepare: storeLongHistory });

    expect(await screen.findByText(`${LONG_HISTORY_COUNT} sessions`)).toBeOnTheScreen();
    await waitFor(() => expect(getList().props.data).toHaveLength(PAGE_SIZE));
  });

  it('adds a page at the end of the list without remounting it', async () => {
    await renderApp({ url: '/history', prepare: storeLongHistory });
    const list = await waitFor(getList);

    act(() => list.props.onEndReached());

    await waitFor(() => expect(list.props.data).toHaveLength(2 * PAGE_SIZE));
    expect(getList()).toBe(list);
  });

  it('updates the record when a mistyped set is corrected', async () => {
    await renderApp({ url: '/exercises/push-up', prepare: playSession });
    await screen.findByText('100 reps');
    await pressButton(/100 · 10 · 10/);

    await pressButton(FIRST_SET);
    fireEvent.changeText(await screen.findByLabelText('Reps'), '11');
    await pressButton('Save');
    await screen.findByRole('button', { name: /^Correct Push-up, set 1, 11/ });
    await pressButton('Back');

    expect(await screen.findByText('11 reps')).toBeOnTheScreen();
  });

  it('shows the new status and XP after a set is deleted', async () => {
    await renderApp({ url: '/history', prepare: playSession });
    await pressButton(/6\/12 sets/);

    await pressButton(FIRST_SET);
    await pressButton('Delete this set');
    await pressButton('Delete');
    await screen.findByText('+50');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Partial, 5\/12 sets.*\+50/ })).toBeOnTheScreen();
  });

  it('opens the Paywall instead of a correction after expiry', async () => {
    const { getPathname } = await renderApp({ url: '/history', account: 'expired', prepare: playSession });
    await pressButton(/6\/12 sets/);

    await pressButton(FIRST_SET);

    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });
});

describe('achievements', () => {
  it('show their date when unlocked and their progress when locked', async () => {
    await renderApp({ url: '/achievements', prepare: playSession });

    expect(await screen.findByRole('button', { name: /^Day one, Unlocked on .*2027/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '100 sets, Locked · 6 of 100' })).toBeOnTheScreen();
  });
});
