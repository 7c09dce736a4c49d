import { Client } from 'pg';
import { APP_URL, getDatabaseUrl, IS_STACK_REUSED, TEST_DATABASE_NAME } from './environment';

async function dropTestDatabase(): Promise<void> {
  if (IS_STACK_REUSED) return;
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${TEST_DATABASE_NAME} WITH (FORCE)`);
  await client.end();
}

/** Builds the bundle, so that no test's timeout includes it, and returns the teardown. */
export default async function setUp(): Promise<() => Promise<void>> {
  const html = await (await fetch(APP_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = await fetch(`${APP_URL}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling ${bundlePath} failed: ${body.slice(0, 2000)}`);
  return dropTestDatabase;
}
