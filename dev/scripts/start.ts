/** Starts the API, the mail inbox and Expo. With --device, it serves the phone app on the LAN instead of the preview. */
import concurrently from 'concurrently';
import { execFile, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs, promisify } from 'node:util';
import { getPorts } from '../addresses';
import { TEST_LOGINS } from '../seed/test-logins';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PYTHON = 'server/.venv/bin/python';
const START_TIMEOUT_MS = 180_000;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  return (
    address ??
    exitWithMessage('This computer has no LAN address. Connect it to the network that the phone uses.')
  );
}

async function waitForUrl(url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      (response) => response.ok,
      () => false,
    ))
  ) {
    if (Date.now() > deadline) throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
    await setTimeout(300);
  }
}

const { values: options } = parseArgs({ options: { device: { type: 'boolean', default: false } } });
const ports = getPorts(Number(process.env.PORT_OFFSET ?? 0));
const host = options.device ? getLanAddress() : 'localhost';
const listenAddress = options.device ? host : '127.0.0.1';
const apiUrl = `http://${host}:${ports.api}`;
const appUrl = `http://${host}:${ports.app}`;

process.chdir(ROOT_DIRECTORY);
process.env.PYTHONPATH = ['server', 'dev'].join(path.delimiter);
if (!existsSync(PYTHON)) exitWithMessage('server/.venv is missing. Run `npm run server:install` first.');
if (spawnSync(PYTHON, ['-m', 'aplomb_dev.prepare_database'], { stdio: 'inherit' }).status !== 0)
  process.exit(1);

const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${PYTHON} -m uvicorn aplomb_dev.main:app --host ${listenAddress} --port ${ports.api} --no-access-log`,
      env: { PUBLIC_URL: apiUrl },
    },
    {
      name: 'mail',
      command: `maildev --ip 127.0.0.1 --smtp ${ports.smtp} --web-ip ${listenAddress} --web ${ports.inbox} --silent`,
    },
    options.device
      ? {
          name: 'app',
          cwd: 'apps/mobile',
          command: `expo start --dev-client --scheme aplomb --lan --port ${ports.app}`,
          env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
        }
      : {
          name: 'app',
          cwd: 'dev',
          command: `expo start --web --localhost --port ${ports.app}`,
          env: expoEnvironment,
        },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'magenta', 'cyan'] },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

async function announceAddresses(): Promise<void> {
  await Promise.all([waitForUrl(`${apiUrl}/health`), waitForUrl(`${appUrl}/status`)]);
  await promisify(execFile)('tsx', ['dev/seed/main.ts', apiUrl]);
  console.log(`
  Aplomb is running. Ctrl-C stops it.
    App     ${appUrl}
    Inbox   http://${host}:${ports.inbox}
    API     ${apiUrl}
    Logins  ${TEST_LOGINS.map(({ email }) => email).join(', ')}
`);
}

announceAddresses().catch((error: unknown) => console.error(error));
