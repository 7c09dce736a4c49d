import { toLocalDate } from '@aplomb/core';
import { getResponseData } from '@aplomb/mobile/src/api/client';

import { seedAccount } from './seed-account';
import { signIn } from './seed-client';
import { TEST_LOGINS, type TestLogin } from './test-logins';

/** Keeps an account that was seeded today. An older one is deleted and seeded again, so that its history is current. */
async function refreshTestLogin(apiUrl: string, login: TestLogin): Promise<void> {
  const { api, user } = await signIn(apiUrl, login.email, login.locale);
  // The projection is the last step of seedAccount, so an interrupted run has none.
  const isComplete = (await getResponseData(api.GET('/projections'))).length > 0;
  if (isComplete && toLocalDate(new Date(user.createdAt)) === toLocalDate(Date.now())) return;
  await api.DELETE('/account');
  await seedAccount({ apiUrl, ...login });
}

async function main(): Promise<void> {
  const apiUrl = process.argv[2];
  if (!apiUrl) throw new Error('Missing argument API_URL. Usage: tsx dev/seed/main.ts API_URL');
  await Promise.all(TEST_LOGINS.map((login) => refreshTestLogin(apiUrl, login)));
  console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
