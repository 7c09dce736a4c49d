import sharp from 'sharp';

import type { RgbaImage } from '../render/scene-renderer';

const ACCENT = { r: 0xc6, g: 0xf4, b: 0x2f };
const BLUR_SIGMA = 7;
/** The blurred silhouette's value that the outline follows. It is low, so the line leaves room around the body. */
const CONTOUR_VALUE = 48;
const CONTOUR_HALF_WIDTH = 26;

/** Writes the camera's guide: a smooth line around the figure in image, whose background must be transparent. */
export async function writeGuideOutline(path: string, { data, width, height }: RgbaImage): Promise<void> {
  const alpha = data.filter((_, offset) => offset % 4 === 3);
  const raw = { width, height, channels: 1 as const };
  const silhouette = await sharp(alpha, { raw }).blur(BLUR_SIGMA).toColorspace('b-w').raw().toBuffer();
  const outline = Uint8ClampedArray.from(
    silhouette,
    (value) => 2 * 255 * (1 - Math.abs(value - CONTOUR_VALUE) / CONTOUR_HALF_WIDTH),
  );
  await sharp({ create: { width, height, channels: 3, background: ACCENT } })
    .joinChannel(Buffer.from(outline), { raw })
    .webp()
    .toFile(path);
}
