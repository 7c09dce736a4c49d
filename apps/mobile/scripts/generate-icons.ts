/** Draws the icons and the splash image in assets/brand from the logo's paths. */
import path from 'node:path';
import sharp from 'sharp';
import colors from '../src/theme/colors.json';
import logoPaths from '../src/theme/logo-paths.json';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/brand');
const IMAGE_SIZE = 1024;

interface IconOptions {
  /** The logo's side as a fraction of the image's. */
  scale: number;
  isOpaque?: boolean;
  isMonochrome?: boolean;
}

// Android masks adaptive icons and splash images to a circle of about 61% of their side.
const ICONS: Record<string, IconOptions> = {
  icon: { scale: 0.62, isOpaque: true },
  'adaptive-icon': { scale: 0.44 },
  'monochrome-icon': { scale: 0.44, isMonochrome: true },
  splash: { scale: 0.56 },
};

async function writeIcon(
  name: string,
  { scale, isOpaque = false, isMonochrome = false }: IconOptions,
): Promise<void> {
  const side = 100 / scale;
  const origin = (100 - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="${origin} ${origin} ${side} ${side}">
    <path d="${logoPaths.frame}" fill="${colors.foreground}"/>
    <path d="${logoPaths.plumb}" fill="${isMonochrome ? colors.foreground : colors.accent}"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: colors.background })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

for (const [name, options] of Object.entries(ICONS)) void writeIcon(name, options);
