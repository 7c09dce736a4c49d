import { expect, test } from '../support/app';
import { installCamera, pressShutter } from '../support/photos';

test('a camera photo is read by the model and adjusts the projection', async ({ app }) => {
  await installCamera(app, 'male-25');
  const { api } = await app.signIn('free', { prepare: (account) => account.api.DELETE('/photos') });
  await app.pressButton('projection:title');
  await app.expectText('projection:source.numbers');

  await app.pressButton('projection:photo.add');
  await app.pressButton('photos:takePhoto');
  await app.getControl('checkbox', 'photos:camera.timerLabel', { seconds: 10 }).click();
  await pressShutter(app);
  await app.pressButton('photos:review.use');

  await app.expectText('projection:source.photo');
  await expect(app.getControl('img', 'projection:figure.photo')).toBeVisible();
  expect((await api.GET('/photos')).data).toMatchObject([{ kind: 'dayOne', status: 'analyzed' }]);
});
