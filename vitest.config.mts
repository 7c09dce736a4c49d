import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: [
      '{packages,tools}/*/src/**/*.test.ts',
      'e2e/{release,simulation}/**/*.test.ts',
      'dev/**/*.test.ts',
    ],
    testTimeout: 60_000,
  },
});
