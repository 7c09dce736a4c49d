import { fileURLToPath } from 'node:url';

const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

export const DEMO_DIRECTORY = resolvePath('../../../../apps/mobile/assets/demos');
export const STILL_DIRECTORY = resolvePath('../../../../apps/mobile/assets/stills');
export const MANIFEST_PATH = resolvePath('../../manifest.json');
