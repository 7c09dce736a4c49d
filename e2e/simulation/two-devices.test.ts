import fc from 'fast-check';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import type { Database } from '@/db/database';
import { deriveRowId } from '@/db/row-ids';
import { foodEntries, shoppingItems } from '@/db/schema/nutrition';
import { setLogs } from '@/db/schema/sessions';
import { outbox } from '@/db/schema/sync';
import { deleteRows, writeGeneratedRows, writeRows } from '@/db/writes';

import { startTemporaryApi, type TemporaryApi } from '../../dev/testing/temporary-api';
import { createDevice, type Device } from './device';
import { createWriteHistory } from './history';

const SEED = 20270110;
const RUN_COUNT = 25;
const START_MS = Date.parse('2027-01-10T12:00:00.000Z');
const DAY_MS = 86_400_000;
const TABLES = { setLogs, foodEntries, shoppingItems };

const deviceIndex = fc.integer({ min: 0, max: 1 });
const write = fc.record({
  tableName: fc.constantFrom('setLogs', 'foodEntries', 'shoppingItems'),
  key: fc.integer({ min: 0, max: 1 }),
  kind: fc.constantFrom('edit', 'edit', 'generate', 'delete'),
  // Steps of 0 and 1 ms produce ties.
  elapsedMs: fc.constantFrom(0, 1, 60_000),
});
const fault = fc.oneof(
  fc.record({ type: fc.constantFrom('none', 'dropRequest', 'dropResponse', 'duplicateRequest') }),
  fc.record({ type: fc.constant('crash'), statementCount: fc.integer({ min: 0, max: 12 }) }),
);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('write'), deviceIndex, write }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      deviceIndex,
      fault,
      write: fc.option(write, { freq: 2 }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('replay'), deviceIndex, requestIndex: fc.nat(20) }) },
);
const clockSkewMs = fc.constantFrom(0, 1, -3 * DAY_MS, 3 * DAY_MS);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Write = ValueOf<typeof write>;

/** serialNumber makes the content of each write unique. */
function startWrite(
  database: Database,
  { tableName, key, kind }: Write,
  serialNumber: number,
): Promise<void> {
  const id = deriveRowId(tableName, key);
  if (kind === 'delete') return deleteRows(database, TABLES[tableName], [id]);

  const storeRows = kind === 'generate' ? writeGeneratedRows : writeRows;
  const date = '2027-01-04';
  switch (tableName) {
    case 'setLogs':
      return storeRows(database, setLogs, [
        {
          id,
          sessionLogId: id,
          itemIndex: 0,
          setIndex: key,
          exerciseId: 'push-up',
          reps: serialNumber,
          loggedAt: `${date}T18:00:00.000Z`,
        },
      ]);
    case 'foodEntries':
      return storeRows(database, foodEntries, [
        {
          id,
          date,
          mealType: 'lunch',
          foodId: 'apple',
          grams: serialNumber,
          kcal: 80,
          proteinG: 0.4,
          carbsG: 17.3,
          fatG: 0,
        },
      ]);
    case 'shoppingItems':
      return storeRows(database, shoppingItems, [
        { id, weekStart: date, foodId: 'apple', grams: serialNumber, checked: kind === 'edit' },
      ]);
  }
}

async function readAllRows(device: Device) {
  const rowsByTable = await Promise.all(
    Object.values(TABLES).map((table) => device.getDatabase().select().from(table)),
  );
  return new Map(rowsByTable.flat().map((row) => [row.id, row]));
}

async function runSimulation(
  server: TemporaryApi,
  steps: ValueOf<typeof step>[],
  skewMs: number,
): Promise<void> {
  const { token } = await server.createPaidUser();
  const accurateDevice = await createDevice(server.apiUrl, token);
  const skewedDevice = await createDevice(server.apiUrl, token);
  const history = createWriteHistory();
  let nowMs = START_MS;

  async function applyWrite(device: Device, change: Write): Promise<void> {
    const id = deriveRowId(change.tableName, change.key);
    const baseRow = (await readAllRows(device)).get(id);
    nowMs += change.elapsedMs;
    const clock = vi.spyOn(Date, 'now').mockReturnValue(device === skewedDevice ? nowMs + skewMs : nowMs);
    const pendingWrite = startWrite(device.getDatabase(), change, history.writtenRows.length + 1);
    clock.mockRestore();
    await pendingWrite;
    const row = (await readAllRows(device)).get(id);
    if (row && row.updatedAt !== baseRow?.updatedAt) history.addWrite(row, baseRow);
  }

  for (const currentStep of steps) {
    const device = currentStep.deviceIndex === 0 ? accurateDevice : skewedDevice;
    const previousRows = await readAllRows(device);
    if (currentStep.type === 'write') await applyWrite(device, currentStep.write);
    if (currentStep.type === 'replay') await device.replayRequest(currentStep.requestIndex);
    if (currentStep.type === 'sync') {
      const concurrentWrite = currentStep.write;
      await device.sync(
        currentStep.fault,
        concurrentWrite ? () => applyWrite(device, concurrentWrite) : undefined,
      );
    }
    const currentRows = await readAllRows(device);
    expect(
      [...previousRows.values()].filter((row) => !history.canReplace(row, currentRows.get(row.id))),
    ).toEqual([]);
  }

  const restoredDevice = await createDevice(server.apiUrl, token);
  for (const device of [accurateDevice, skewedDevice, accurateDevice, restoredDevice]) await device.sync();

  const serverRows = await readAllRows(restoredDevice);
  for (const device of [accurateDevice, skewedDevice]) {
    expect(await readAllRows(device)).toEqual(serverRows);
    expect(await device.getDatabase().select().from(outbox)).toEqual([]);
  }
  expect(history.writtenRows.filter((row) => !history.canReplace(row, serverRows.get(row.id)))).toEqual([]);
}

describe('two devices with random writes, faults and skewed clocks', () => {
  let server: TemporaryApi;
  beforeAll(async () => {
    server = await startTemporaryApi();
    return server.stop;
  }, 120_000);

  it('end identical to the server, and lose a write only to a later or concurrent one', async () => {
    const steps = fc.array(step, { minLength: 30, maxLength: 60 });

    await fc.assert(
      fc.asyncProperty(steps, clockSkewMs, (stepList, skewMs) => runSimulation(server, stepList, skewMs)),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );
  }, 180_000);
});
