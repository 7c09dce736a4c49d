import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { takeBatch, type Locale } from '@aplomb/core';
import {
  createApiClient,
  createTimeoutFetch,
  getResponseData,
  type ApiClient,
} from '@aplomb/mobile/src/api/client';

import { issueSignInCode } from '../post-dev-route';
import type { Change, Schemas } from './changes';

const PHOTO_DIRECTORY = path.join(__dirname, '../../e2e/fixtures/photos');
const REQUEST_TIMEOUT_MS = 60_000;

const fetchWithTimeout = createTimeoutFetch(REQUEST_TIMEOUT_MS);

export interface SeedClient {
  apiUrl: string;
  token: string;
  user: Schemas['Account'];
  api: ApiClient;
}

/** Creates the account if it does not exist. */
export async function signIn(apiUrl: string, email: string, locale: Locale): Promise<SeedClient> {
  const code = await issueSignInCode(apiUrl, email, locale);
  const options = { baseUrl: apiUrl, fetch: fetchWithTimeout };
  const { token, user } = await getResponseData(
    createApiClient(options).POST('/auth/verify', { body: { email, code } }),
  );
  return { apiUrl, token, user, api: createApiClient({ ...options, getToken: () => token }) };
}

export async function pushChanges({ api }: SeedClient, changes: readonly Change[]): Promise<void> {
  let cursor = 0;
  let pushedCount = 0;
  while (pushedCount < changes.length) {
    const batch = takeBatch(changes.slice(pushedCount));
    const response = await getResponseData(api.POST('/sync', { body: { cursor, changes: batch } }));
    if (response.rejectedRows.length > 0) {
      throw new Error(`POST /sync rejected seed rows: ${JSON.stringify(response.rejectedRows.slice(0, 3))}`);
    }
    cursor = response.cursor;
    pushedCount += batch.length;
  }
}

/** Returns the id of the stored photo. */
export async function uploadPhoto(
  { apiUrl, token }: SeedClient,
  { fileName, kind, takenAt }: { fileName: string } & Pick<Schemas['Photo'], 'kind' | 'takenAt'>,
): Promise<string> {
  const form = new FormData();
  form.append(
    'file',
    new File([await readFile(path.join(PHOTO_DIRECTORY, fileName))], fileName, { type: 'image/jpeg' }),
  );
  form.append('kind', kind);
  form.append('takenAt', takenAt);
  const response = await fetchWithTimeout(
    new Request(`${apiUrl}/photos`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}` },
      body: form,
    }),
  );
  if (!response.ok) throw new Error(`POST /photos returned ${response.status}: ${await response.text()}`);
  const photo: Schemas['Photo'] = await response.json();
  return photo.id;
}

/** Posts the receipt of a monthly subscription that was cancelled, or of a pass. It replaces the previous one. */
export async function postReceipt(
  { api, user }: SeedClient,
  purchase: { productId: string; purchasedAt: string; expiresAt: string },
): Promise<void> {
  const receipt = JSON.stringify({
    ...purchase,
    transactionId: `seed-${user.id}`,
    renews: false,
    isTrial: false,
  });
  await api.POST('/entitlement/receipts', { body: { receipt } });
}
