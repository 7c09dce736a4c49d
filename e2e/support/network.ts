import type { BrowserContext } from '@playwright/test';

import { API_URL } from './environment';

/** Makes the API unreachable. Unlike setOffline, it still lets the page reload its bundle. */
export async function blockApi(context: BrowserContext): Promise<void> {
  await context.route(`${API_URL}/**`, (route) => route.abort());
}

/** Undoes blockApi, and makes the app see its network come back. */
export async function reconnect(context: BrowserContext): Promise<void> {
  await context.setOffline(true);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
}
