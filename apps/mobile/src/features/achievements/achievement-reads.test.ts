import { addDays, evaluateAchievements, listNewAchievements } from '@aplomb/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import type { Database } from '@/db/database';
import { storePlans } from '@/db/plans';
import { foodEntries, nutritionTargets } from '@/db/schema/nutrition';
import { checkIns } from '@/db/schema/progress';
import { sessionLogs, setLogs } from '@/db/schema/sessions';
import { trainingCheckpoints } from '@/db/schema/training';
import { deleteRows, writeRows } from '@/db/writes';
import { storeCheckpoint } from '@/features/training/checkpoints';
import { createPlan } from '@/testing/plan-fixtures';
import { createFoodEntry, createSessionRows } from '@/testing/sync-rows';
import { createTestDatabase } from '@/testing/test-database';

import { omitSession, readAchievementHistory } from './achievement-history';
import { readAchievements, readNewAchievements } from './achievement-reads';

const START_DATE = '2027-01-04';
const TODAY = '2027-01-20';
const TABLES = { sessionLogs, setLogs, checkIns, foodEntries, nutritionTargets };
const plan = createPlan({ startDate: START_DATE, weeks: 3 });
const sessions = plan.days
  .filter((day) => day.type === 'training')
  .slice(0, 7)
  .map((day) => createSessionRows(2, { date: day.date, planDayId: day.id }));

const dateArbitrary = fc.nat(18).map((dayOffset) => addDays(START_DATE, dayOffset));
const rowArbitrary = fc.record({
  tableName: fc.constantFrom('sessionLogs', 'setLogs', 'checkIns', 'foodEntries', 'nutritionTargets'),
  sessionRows: fc.constantFrom(...sessions),
  date: dateArbitrary,
  amount: fc.integer({ min: 1, max: 20 }),
});
type RowDescription = typeof rowArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Rows of every table reuse the ids of the sessions, so that later changes update and delete them. */
function writeRow(database: Database, { tableName, sessionRows, date, amount }: RowDescription) {
  const { session, sets } = sessionRows;
  const { id } = session;
  switch (tableName) {
    case 'sessionLogs':
      return writeRows(database, sessionLogs, [{ ...session, date }]);
    case 'setLogs':
      return writeRows(
        database,
        setLogs,
        sets.map((set) => ({ ...set, reps: amount })),
      );
    case 'checkIns':
      return writeRows(database, checkIns, [{ id, date, weightKg: 80, energy: 3 }]);
    case 'foodEntries':
      return writeRows(database, foodEntries, [createFoodEntry({ id, date, proteinG: amount })]);
    case 'nutritionTargets':
      return writeRows(database, nutritionTargets, [
        { id, date, kcal: 2400, proteinG: amount, carbsG: 300, fatG: 64 },
      ]);
  }
}

const changeArbitrary = fc.record({
  kind: fc.constantFrom('write', 'write', 'write', 'tombstone', 'purge', 'togglePlanStatus'),
  row: rowArbitrary,
  today: fc.oneof(fc.constant(TODAY), dateArbitrary),
});
type Change = typeof changeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyChange(database: Database, { kind, row }: Change): Promise<void> {
  const table = TABLES[row.tableName];
  const { session, sets } = row.sessionRows;
  const id = table === setLogs ? (sets[0]?.id ?? '') : session.id;
  if (kind === 'write') await writeRow(database, row);
  if (kind === 'tombstone') await deleteRows(database, table, [id]);
  if (kind === 'purge') await database.delete(table).where(eq(table.id, id));
  if (kind === 'togglePlanStatus')
    await storePlans(database, [{ ...plan, status: row.amount % 2 === 0 ? 'active' : 'archived' }]);
}

async function createTrainedDatabase(): Promise<Database> {
  const database = await createTestDatabase();
  await storePlans(database, [plan]);
  for (const { session, sets } of sessions) {
    await writeRows(database, sessionLogs, [session]);
    await writeRows(database, setLogs, sets);
  }
  return database;
}

/** Runs verify after each change of several seeded sequences. */
function verifyAfterRandomChanges(verify: (database: Database, change: Change) => Promise<void>) {
  const changesArbitrary = fc.array(changeArbitrary, { minLength: 60, maxLength: 60 });
  const property = fc.asyncProperty(changesArbitrary, async (changes) => {
    const database = await createTrainedDatabase();
    for (const change of changes) {
      await applyChange(database, change);
      await verify(database, change);
    }
  });
  return fc.assert(property, { seed: 6, numRuns: 4, endOnFailure: true });
}

describe('readAchievements', () => {
  it('equals a full evaluation after any change to the history or the date', async () => {
    await verifyAfterRandomChanges(async (database, { today }) => {
      const expected = evaluateAchievements(await readAchievementHistory(database, today), today);
      expect(await readAchievements(database, today)).toEqual(expected);
    });
  });

  it('keeps its checkpoint when a row of today is written', async () => {
    const database = await createTrainedDatabase();
    await readAchievements(database, TODAY);

    await writeRows(database, foodEntries, [createFoodEntry({ date: TODAY })]);

    expect(await database.select().from(trainingCheckpoints)).toMatchObject([{ lastDate: '2027-01-18' }]);
  });

  it('ignores a checkpoint that was stored under other rules', async () => {
    const database = await createTrainedDatabase();
    const achievements = { serializedRules: '[]', counters: {} };
    await storeCheckpoint(database, { kind: 'achievements', lastDate: '2027-01-18', achievements });

    expect(await readAchievements(database, TODAY)).toContainEqual(
      expect.objectContaining({ code: 'firstSession', unlockedOn: START_DATE }),
    );
  });
});

describe('readNewAchievements', () => {
  it('equals a full evaluation after any change, for a session of any date', async () => {
    await verifyAfterRandomChanges(async (database, { row, today }) => {
      const { id } = row.sessionRows.session;
      const history = await readAchievementHistory(database, today);
      const before = evaluateAchievements(omitSession(history, id), today);
      const expected = listNewAchievements(before, evaluateAchievements(history, today));
      expect(await readNewAchievements(database, id, today)).toEqual(expected);
    });
  });
});
