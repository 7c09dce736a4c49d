import { expect, test } from '../support/app';
import { attachCheckInPhoto, fillCheckIn } from '../support/check-in';

test('a check-in made offline reaches the server with its photo', async ({ app, context, database }) => {
  const { user } = await app.signIn('paid', { historyWeeks: 1 });
  await app.pressButton('checkIn:due.title');
  await context.setOffline(true);
  await fillCheckIn(app, '85,4');
  await attachCheckInPhoto(app);
  await app.pressButton('checkIn:form.save');
  await app.expectText('checkIn:result.offlineWithPhoto');

  await context.setOffline(false);

  const query =
    'SELECT weight_kg FROM check_ins JOIN photos ON photos.id = photo_id WHERE check_ins.user_id = $1';
  await expect.poll(async () => (await database.query(query, [user.id])).rows).toEqual([{ weight_kg: 85.4 }]);
});

test('ten weeks of history show the trend, a touched bar and the photo comparator', async ({ app, page }) => {
  await app.signIn('paid');
  await app.openTab('progress');
  await app.expectText('progress:weight.status.onTrack.label');

  const stepChart = page.getByRole('slider', { name: /^Steps/ });
  await stepChart.click({ position: { x: 60, y: 60 } });
  await expect(stepChart).toHaveAttribute('aria-valuenow', '0');

  await app.pressButton('progress:comparator.title');
  const comparator = page.getByRole('slider', { name: /^Divider/ });
  await comparator.dragTo(comparator, { targetPosition: { x: 70, y: 100 }, steps: 5 });
  await expect(comparator).toHaveAttribute('aria-valuenow', '20');
});
