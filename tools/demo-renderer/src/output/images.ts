import sharp from 'sharp';

import type { RenderedFrames } from '../clip/render-clip';
import type { RgbaImage } from '../render/scene-renderer';

export const PREVIEW_SIZE = { width: 320, height: 240 };
const PREVIEWS_PER_ROW = 2;

const toRawOptions = ({ width, height }: RgbaImage) => ({ width, height, channels: 4 as const });
const openImage = (image: RgbaImage) => sharp(image.data, { raw: toRawOptions(image) });

export async function writePoster(path: string, image: RgbaImage): Promise<void> {
  await openImage(image).removeAlpha().webp({ quality: 90, smartSubsample: true }).toFile(path);
}

export async function writeThumbnail(path: string, image: RgbaImage): Promise<void> {
  await openImage(image)
    .flatten({ background: '#121212' })
    .webp({ quality: 85, smartSubsample: true })
    .toFile(path);
}

/** Crops the transparent border away. */
export async function writeStill(path: string, image: RgbaImage): Promise<void> {
  await openImage(image).trim().webp({ quality: 88, smartSubsample: true }).toFile(path);
}

export interface Preview extends RenderedFrames {
  id: string;
}

/** Lays previews out in a grid, each labelled with its id and its failed checks. */
export async function writeContactSheet(path: string, previews: Preview[]): Promise<void> {
  const previewWidth = PREVIEW_SIZE.width * previews[0].images.length + 8;
  const previewHeight = PREVIEW_SIZE.height + 4;
  const width = previewWidth * PREVIEWS_PER_ROW;
  const height = previewHeight * Math.ceil(previews.length / PREVIEWS_PER_ROW);
  const cells = previews.map((preview, index) => ({
    ...preview,
    left: (index % PREVIEWS_PER_ROW) * previewWidth,
    top: Math.floor(index / PREVIEWS_PER_ROW) * previewHeight,
  }));
  const tiles = cells.flatMap(({ images, left, top }) =>
    images.map((image, index) => ({
      input: Buffer.from(image.data),
      raw: toRawOptions(image),
      left: left + index * image.width,
      top,
    })),
  );
  const labels = cells.map(({ id, violations, left, top }) => {
    const failures = violations.map((violation) => violation.message).join(', ');
    return `<text x="${left + 6}" y="${top + 16}" fill="white">${id} <tspan fill="salmon">${failures}</tspan></text>`;
  });
  const overlay = `<svg width="${width}" height="${height}" font-family="sans-serif" font-size="15">${labels.join('')}</svg>`;
  await sharp({ create: { width, height, channels: 3, background: 'dimgray' } })
    .composite([...tiles, { input: Buffer.from(overlay), left: 0, top: 0 }])
    .toFile(path);
}
