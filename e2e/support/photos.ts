import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { App } from './app';

type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export const UNDECODABLE_FILE = {
  name: 'photo.heic',
  mimeType: 'image/heic',
  buffer: Buffer.from('not an image'),
};

export function getPhotoPath(name: string): string {
  return path.join(__dirname, `../fixtures/photos/${name}.jpg`);
}

export async function chooseFromLibrary(app: App, file: PickedFile): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('photos:chooseFromLibrary');
  await (await fileChooser).setFiles(file);
}

/** Makes the camera show a test photo, from the app's next launch. */
export async function installCamera(app: App, photoName: string): Promise<void> {
  const dataUri = `data:image/jpeg;base64,${await readFile(getPhotoPath(photoName), 'base64')}`;
  await app.page.context().grantPermissions(['camera']);
  await app.page.addInitScript((source) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 1080, height: 1440 });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The canvas has no 2D context');
      // A stream delivers a frame only when its canvas is drawn on.
      setInterval(() => {
        context.fillStyle = '#121212';
        context.fillRect(0, 0, canvas.width, canvas.height);
        context.drawImage(image, 180, 80);
      }, 200);
      return canvas.captureStream();
    };
  }, dataUri);
}

/** In a browser, expo-camera reports that it is ready before the stream has a frame to capture. */
export async function pressShutter(app: App): Promise<void> {
  await app.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await app.pressButton('photos:camera.shutter');
}
