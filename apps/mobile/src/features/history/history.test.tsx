import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { finishSession } from '@/features/training/session-store';
import { renderApp } from '@/testing/render-app';
import { logSets, startPlannedSession } from '@/testing/session-fixtures';

const TODAY = '2027-01-11';
const FIRST_SET = /^Correct Push-up, set 1/;

/** Six of twelve sets: 100 push-ups by mistake, and then five sets of 10 reps. */
async function playSession({ database }: { database: Database }): Promise<void> {
  const sessionLogId = await startPlannedSession(database, TODAY);
  await logSets(database, sessionLogId, 1, 100);
  await logSets(database, sessionLogId, 5);
  await finishSession(database, sessionLogId);
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('session history', () => {
  it('explains that it is empty', async () => {
    await renderApp({ url: '/history' });

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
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
