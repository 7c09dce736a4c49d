import { addDays } from '@aplomb/core';
import fc from 'fast-check';

import type { Database } from '@/db/database';
import { storeEntitlement } from '@/db/entitlement';
import { storePlans } from '@/db/plans';
import { foodEntries, nutritionTargets } from '@/db/schema/nutrition';
import { sessionLogs, setLogs } from '@/db/schema/sessions';
import { trainingCheckpoints } from '@/db/schema/training';
import { deleteRows, updateRow, writeRows } from '@/db/writes';
import { readAchievementHistory } from '@/features/achievements/achievement-history';
import { createPlan } from '@/testing/plan-fixtures';
import { createFoodEntry, createSessionRows } from '@/testing/sync-rows';
import { createTestDatabase } from '@/testing/test-database';

import { readDaySummaries } from './day-summaries';
import { readExerciseResults } from './exercise-results';
import { readPersonalRecords } from './personal-records';
import { readTrainingStats } from './training-stats';
import { readWeeklyVolume } from './weekly-volume';

const START_DATE = '2027-01-04';
const plan = createPlan({ startDate: START_DATE, weeks: 3 });

let database: Database;

/** A done session of push-ups with one set for each of reps. Returns the ids of its sets. */
async function writeSession(date: string, reps: number[], setOverrides = {}): Promise<string[]> {
  const { session, sets } = createSessionRows(reps.length, { date });
  const rows = sets.map((set, index) => ({
    ...set,
    reps: reps[index],
    loggedAt: `${date}T08:1${index}:00.000Z`,
    ...setOverrides,
  }));
  await writeRows(database, sessionLogs, [session]);
  await writeRows(database, setLogs, rows);
  return sets.map(({ id }) => id);
}

beforeEach(async () => {
  database = await createTestDatabase();
  await storePlans(database, [plan]);
});

describe('readTrainingStats', () => {
  it('counts a log that arrives late for a day that the checkpoint covers', async () => {
    await writeSession('2027-01-04', [10]);
    await writeSession('2027-01-08', [10]);
    expect((await readTrainingStats(database, '2027-01-09')).streak).toBe(1);

    await writeSession('2027-01-06', [10]);

    expect(await readTrainingStats(database, '2027-01-09')).toMatchObject({
      streak: 3,
      totalXp: 180,
      level: 1,
    });
  });

  it('skips a session whose prescription is corrupt', async () => {
    await writeSession('2027-01-04', [10]);
    await database.run(`update sessionLogs set prescription = '{"items'`);

    expect((await readTrainingStats(database, '2027-01-05')).totalXp).toBe(0);
  });

  it('equals a full recalculation after any change to plans, logs or the date', async () => {
    const trainingDays = plan.days.filter((day) => day.type === 'training').slice(0, 5);
    const sessions = trainingDays.map((day) => createSessionRows(2, { date: day.date, planDayId: day.id }));
    const changeArbitrary = fc.record({
      kind: fc.constantFrom(
        'writeLog',
        'writeSets',
        'reopenLog',
        'deleteLog',
        'deleteSet',
        'archivePlan',
        'none',
      ),
      rows: fc.constantFrom(...sessions),
      dayOffset: fc.nat(16),
    });

    const property = fc.asyncProperty(
      fc.array(changeArbitrary, { minLength: 15, maxLength: 25 }),
      async (changes) => {
        const [cached, uncached] = [await createTestDatabase(), await createTestDatabase()];
        for (const target of [cached, uncached]) await storePlans(target, [plan]);

        for (const { kind, rows, dayOffset } of changes) {
          for (const target of [cached, uncached]) {
            if (kind === 'writeLog') await writeRows(target, sessionLogs, [rows.session]);
            if (kind === 'writeSets') await writeRows(target, setLogs, rows.sets);
            if (kind === 'reopenLog')
              await writeRows(target, sessionLogs, [{ ...rows.session, endedAt: null }]);
            if (kind === 'deleteLog') await deleteRows(target, sessionLogs, [rows.session.id]);
            if (kind === 'deleteSet')
              await deleteRows(
                target,
                setLogs,
                rows.sets.slice(1).map(({ id }) => id),
              );
            if (kind === 'archivePlan') await storePlans(target, [{ ...plan, status: 'archived' }]);
          }
          const today = addDays(START_DATE, dayOffset);
          await uncached.delete(trainingCheckpoints);
          expect(await readTrainingStats(cached, today)).toEqual(await readTrainingStats(uncached, today));
        }
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 15 });
  });
});

describe('readDaySummaries', () => {
  const firstDay = { startDate: START_DATE, endDate: START_DATE, today: '2027-01-20' };

  it('shows no missed day in a free preview', async () => {
    await storeEntitlement(database, {
      status: 'free',
      productId: null,
      expiresAt: null,
      renews: false,
      isTrialAvailable: true,
      firstEntitledAt: null,
    });

    expect(await readDaySummaries(database, firstDay)).toMatchObject([{ status: 'pending' }]);
  });

  it('leaves out an archived plan without a log', async () => {
    await storePlans(database, [{ ...plan, status: 'archived' }]);

    expect(await readDaySummaries(database, firstDay)).toEqual([]);
  });

  it('keeps the missed days of an archived plan that has a log', async () => {
    await storePlans(database, [{ ...plan, status: 'archived' }]);
    const { session } = createSessionRows(1, { date: '2027-01-06', planDayId: plan.days[2]?.id });
    await writeRows(database, sessionLogs, [session]);

    expect(await readDaySummaries(database, firstDay)).toMatchObject([{ status: 'missed' }]);
  });
});

describe('readPersonalRecords', () => {
  it('dates a record on the day that first reached it', async () => {
    await writeSession('2027-01-04', [10, 12]);
    await writeSession('2027-01-06', [12, 11]);

    expect(await readPersonalRecords(database)).toEqual([
      { exerciseId: 'push-up', measure: 'reps', value: 12, date: '2027-01-04' },
    ]);
  });

  it('follows a corrected set', async () => {
    const [mistypedSetId = ''] = await writeSession('2027-01-04', [100, 9]);
    await updateRow(database, setLogs, mistypedSetId, { reps: 10 });

    expect(await readPersonalRecords(database)).toMatchObject([{ value: 10 }]);
  });

  it('never counts a swap towards the original exercise', async () => {
    await writeSession('2027-01-04', [20], { exerciseId: 'knee-push-up', swappedFrom: 'push-up' });

    expect(await readPersonalRecords(database)).toMatchObject([{ exerciseId: 'knee-push-up' }]);
  });
});

describe('readExerciseResults', () => {
  it('lists the sets of the latest session in logging order', async () => {
    await writeSession('2027-01-04', [7, 7]);
    await writeSession('2027-01-06', [10, 9]);

    expect(await readExerciseResults(database, 'push-up', 1)).toMatchObject([
      { date: '2027-01-06', amounts: [{ value: 10 }, { value: 9 }] },
    ]);
  });
});

describe('readWeeklyVolume', () => {
  it('adds up each calendar week, empty ones included', async () => {
    await writeSession('2027-01-04', [10, 10]);
    await writeSession('2027-01-10', [10]);

    expect(await readWeeklyVolume(database, 2, '2027-01-12')).toEqual([
      { weekStart: '2027-01-04', sessionCount: 2, setCount: 3 },
      { weekStart: '2027-01-11', sessionCount: 0, setCount: 0 },
    ]);
  });
});

describe('readAchievementHistory', () => {
  it('compares each food day with the protein target that applied on it', async () => {
    const target = { kcal: 2400, carbsG: 300, fatG: 64 };
    await writeRows(database, nutritionTargets, [
      { id: 'first', date: '2027-01-04', proteinG: 140, ...target },
      { id: 'second', date: '2027-01-11', proteinG: 160, ...target },
    ]);
    const dates = ['2027-01-05', '2027-01-05', '2027-01-12', '2027-01-12'];
    await writeRows(
      database,
      foodEntries,
      dates.map((date) => createFoodEntry({ date, proteinG: 75 })),
    );

    expect((await readAchievementHistory(database, '2027-01-12')).foodDays).toEqual([
      { date: '2027-01-05', isProteinTargetMet: true },
      { date: '2027-01-12', isProteinTargetMet: false },
    ]);
  });
});
