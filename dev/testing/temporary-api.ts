import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import * as v from 'valibot';

import { createApiClient, getResponseData, type ApiClient } from '@/api/client';

import { issueSignInCode } from '../post-dev-route';

export interface TestUser {
  email: string;
  token: string;
  userId: string;
  api: ApiClient;
}

export interface TemporaryApi {
  apiUrl: string;
  databaseUrl: string;
  processId: number | undefined;
  /** Signs in as email, or as a new free account. */
  signIn(email?: string): Promise<TestUser>;
  /** Signs in as a new account with a 12-month pass. */
  createPaidUser(): Promise<TestUser>;
  stop(): Promise<void>;
}

// tsx sets __filename, but not __dirname, when an ES module imports this file.
const REPOSITORY_DIRECTORY = path.join(path.dirname(__filename), '../..');
const PASS_DURATION_MS = 365 * 86_400_000;

const addressSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ apiUrl: v.string(), databaseUrl: v.string() }),
);

async function signIn(apiUrl: string, email = `${randomUUID()}@example.com`): Promise<TestUser> {
  const code = await issueSignInCode(apiUrl, email, 'en');
  const anonymousApi = createApiClient({ baseUrl: apiUrl });
  const { token, user } = await getResponseData(anonymousApi.POST('/auth/verify', { body: { email, code } }));
  return { email, token, userId: user.id, api: createApiClient({ baseUrl: apiUrl, getToken: () => token }) };
}

export async function buyPass(api: ApiClient): Promise<void> {
  const receipt = JSON.stringify({
    transactionId: randomUUID(),
    productId: 'pass_12',
    purchasedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + PASS_DURATION_MS).toISOString(),
    renews: false,
    isTrial: false,
  });
  await api.POST('/entitlement/receipts', { body: { receipt } });
}

/** Starts the dev API on its own port and PostgreSQL database. stop() drops the database. */
export async function startTemporaryApi(): Promise<TemporaryApi> {
  const server = spawn('server/.venv/bin/python', ['-m', 'aplomb_dev.temporary_server'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, PYTHONPATH: ['server', 'dev'].join(path.delimiter) },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  createInterface(server.stderr).on('line', (line) => {
    if (!line.includes('[info')) console.error(line);
  });
  const exit = once(server, 'exit');
  const [firstLine] = await Promise.race([once(createInterface(server.stdout), 'line'), exit]);
  if (server.exitCode !== null) throw new Error(`The temporary API exited with code ${server.exitCode}`);
  const { apiUrl, databaseUrl } = v.parse(addressSchema, firstLine);
  // The socket already listens, so this request waits for the end of start-up.
  await fetch(`${apiUrl}/health`);

  return {
    apiUrl,
    databaseUrl,
    processId: server.pid,
    signIn: (email) => signIn(apiUrl, email),
    async createPaidUser() {
      const user = await signIn(apiUrl);
      await buyPass(user.api);
      return user;
    },
    async stop() {
      server.kill();
      await exit;
    },
  };
}
