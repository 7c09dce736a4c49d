import path from 'node:path';

import type { App } from './app';

const PHOTO_DIRECTORY = path.join(__dirname, '../fixtures/photos');

export async function fillCheckIn(app: App, weightText: string): Promise<void> {
  await app.getControl('textbox', 'checkIn:form.weight').fill(weightText);
  await app.page.getByRole('radio', { name: /^4,/ }).click();
}

export async function attachCheckInPhoto(app: App): Promise<void> {
  const fileName = app.locale === 'fr' ? 'female-25.jpg' : 'male-25.jpg';
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('photos:field.library');
  await (await fileChooser).setFiles(path.join(PHOTO_DIRECTORY, fileName));
  await app.getControl('button', 'photos:field.remove').waitFor();
}
