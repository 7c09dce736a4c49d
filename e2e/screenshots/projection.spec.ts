import { test, type App } from '../support/app';
import { API_URL } from '../support/environment';
import { answerOnboarding } from '../support/onboarding';
import {
  chooseFromLibrary,
  getPhotoPath,
  installCamera,
  UNDECODABLE_FILE,
  pressShutter,
} from '../support/photos';

function selectHorizon(app: App, count: number): Promise<void> {
  return app.getControl('radio', 'common:months', { count }).click();
}

test('day-one photo and first projection', async ({ app, page }) => {
  await installCamera(app, 'male-25');
  await app.signIn('new');
  await answerOnboarding(app);
  await app.getControl('checkbox', 'onboarding:summary.acknowledge').click();
  await app.pressButton('onboarding:summary.submit');
  await app.expectText('photos:privacy.title');
  await app.capture('photo-1-guide');
  await chooseFromLibrary(app, UNDECODABLE_FILE);
  await app.expectText('photos:errors.undecodable');
  await app.capture('photo-2-undecodable');

  await app.pressButton('photos:takePhoto');
  await app.capture('photo-3-camera');
  await pressShutter(app);
  await app.capture('photo-4-timer');
  await app.expectText('photos:review.hint');
  await app.capture('photo-5-review');

  await page.route(`${API_URL}/photos`, () => undefined);
  await app.pressButton('photos:review.generate');
  await app.capture('photo-6-uploading');
  await app.pressButton('common:actions.cancel');
  await page.unroute(`${API_URL}/photos`);
  // Only the API is cut off: in a browser the bundled figures load over the network too.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.pressButton('photos:review.generate');
  await app.expectText('common:needsConnection.title');
  await app.capture('photo-7-offline');

  await app.pressButton('photos:review.skip');
  await app.expectText('projection:fallback.offline');
  await app.capture('projection-1-offline');
  await page.unroute(`${API_URL}/**`);
  await app.pressButton('common:actions.retry');
  await page.getByText(app.t('projection:fallback.offline')).waitFor({ state: 'hidden' });
  await selectHorizon(app, 12);
  await app.capture('projection-2-numbers-only', { isFull: true });

  await app.pressButton('projection:photo.add');
  await chooseFromLibrary(app, getPhotoPath('male-turned'));
  await app.pressButton('photos:review.use');
  await app.expectText('photos:rejections.turned.title');
  await app.capture('photo-8-rejected');
  await app.pressButton('photos:review.numbersOnly');
  await app.expectText('projection:photo.replace');
  await selectHorizon(app, 3);
  await app.capture('projection-3-photo-rejected', { isFull: true });
});

test('projection with a photo', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await app.signIn('free');
  await app.pressButton('projection:title');
  await app.expectText('projection:chart.title');
  await app.capture('projection-4-photo');
  await selectHorizon(app, 3);
  await app.capture('projection-5-three-months', { isFull: true });
  await app.pressButton('projection:method.title');
  await app.capture('projection-6-method');
  await app.pressButton('common:actions.close');
  await app.pressButton('projection:photo.replace');
  await app.pressButton('photos:takePhoto');
  await app.expectText('photos:cameraDenied.title');
  await app.capture('photo-9-camera-denied');
});
