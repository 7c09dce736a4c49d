import { expect, test } from '../support/app';
import { goToNextSet, logSets, playWorkout, startTodaysSession } from '../support/workout';

test('a workout with a swap survives a relaunch and reaches the server once', async ({
  app,
  page,
  database,
}) => {
  const account = await app.signIn('paid', { historyWeeks: 0 });
  await startTodaysSession(app);
  await goToNextSet(app);
  await app.pressButton('session:swap.open');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('session:swap.easier') })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.getControl('button', 'session:set.log').dblclick({ delay: 60 });
  await expect(page.getByRole('timer')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('timer')).toBeVisible();
  const setCount = await playWorkout(app);

  const readServerTotals = async () => {
    const { rows } = await database.query(
      `SELECT xp_earned AS xp, count(*)::int AS "setCount", bool_or(swapped_from IS NOT NULL) AS "hasSwap"
       FROM session_logs JOIN set_logs ON set_logs.session_log_id = session_logs.id
       WHERE session_logs.user_id = $1 AND set_logs.deleted_at IS NULL
       GROUP BY session_logs.id, xp_earned`,
      [account.user.id],
    );
    return rows;
  };
  await expect.poll(readServerTotals).toEqual([{ xp: setCount * 10 + 50, setCount, hasSwap: true }]);
});

test('the set screen fits a 360x640 phone without scrolling', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.signIn('paid', { historyWeeks: 2 });
  await startTodaysSession(app);
  await logSets(app, 1);
  await goToNextSet(app);

  await expect(page.getByRole('button', { name: /^Cue 1 of 3/ })).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('button', 'session:set.log')).toBeInViewport({ ratio: 1 });
});
