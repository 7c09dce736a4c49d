import { expect, type App } from './app';

/** The counter in the player's header, for example "3/12 sets". */
async function readSetCounts(app: App): Promise<{ loggedCount: number; plannedCount: number }> {
  const labelPrefix = app.t('session:header.overview', { sets: '' });
  const text = await app.page.getByRole('button', { name: labelPrefix }).innerText();
  const [loggedCount = NaN, plannedCount = NaN] = text.match(/\d+/g)?.map(Number) ?? [];
  return { loggedCount, plannedCount };
}

/** In the open player, skips any warm-up or rest and waits for the next set. */
export async function goToNextSet(app: App): Promise<void> {
  const logButton = app.getControl('button', 'session:set.log');
  const skipButton = app
    .getControl('button', 'session:warmUp.skip')
    .or(app.getControl('button', 'session:rest.skip'));
  await expect(logButton.or(skipButton)).toBeVisible();
  if (await skipButton.isVisible()) await skipButton.click();
  await expect(logButton).toBeVisible();
}

/** Logs the next setCount sets at their targets. */
export async function logSets(app: App, setCount: number): Promise<void> {
  for (let index = 0; index < setCount; index++) {
    await goToNextSet(app);
    const { loggedCount } = await readSetCounts(app);
    await app.pressButton('session:set.log');
    await expect.poll(async () => (await readSetCounts(app)).loggedCount).toBe(loggedCount + 1);
  }
}

/** In the open player, logs every remaining set and finishes. Ends on the summary, and returns the session's set count. */
export async function playWorkout(app: App): Promise<number> {
  const { loggedCount, plannedCount } = await readSetCounts(app);
  await logSets(app, plannedCount - loggedCount);
  await app.pressButton('session:finish.confirm');
  await app.expectText('session:summary.done');
  return plannedCount;
}

/** On Home, opens the player on today's session. */
export function startTodaysSession(app: App): Promise<void> {
  return app.pressButton('home:training.action');
}
