import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;

/** Resolves with the URI of a downsized JPEG. Rejects when the phone cannot decode sourceUri. */
export async function convertPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The size that a picker reports ignores the EXIF orientation on some phones, so it is read from the image.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
