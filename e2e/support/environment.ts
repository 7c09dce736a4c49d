import { DEFAULT_DATABASE_URL, getPorts } from '../../dev/addresses';

/** With PORT_OFFSET set, the tests use the `npm run dev` that runs at that offset instead of starting their own. */
export const IS_STACK_REUSED = process.env.PORT_OFFSET !== undefined;
export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 2000);

const ports = getPorts(PORT_OFFSET);
export const APP_URL = `http://localhost:${ports.app}`;
export const API_URL = `http://localhost:${ports.api}`;
export const INBOX_URL = `http://127.0.0.1:${ports.inbox}`;

export const TEST_DATABASE_NAME = 'aplomb_e2e';

export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export const DATABASE_URL = getDatabaseUrl(IS_STACK_REUSED ? undefined : TEST_DATABASE_NAME);
