import { randomUUID } from 'node:crypto';

import { deriveRowId } from '@/db/row-ids';
import type { foodEntries } from '@/db/schema/nutrition';
import type { sessionLogs, setLogs } from '@/db/schema/sessions';
import type { RowInput } from '@/db/synced-tables';

type FoodEntryInput = RowInput<typeof foodEntries>;

const DATE = '2027-01-04';

export function createFoodEntry(overrides: Partial<FoodEntryInput> = {}): FoodEntryInput {
  return {
    id: randomUUID(),
    date: DATE,
    mealType: 'lunch',
    foodId: 'apple',
    grams: 150,
    kcal: 80,
    proteinG: 0.4,
    carbsG: 17.3,
    fatG: 0.4,
    ...overrides,
  };
}

/** A finished session in which all of setCount planned sets were logged. */
export function createSessionRows(setCount: number, overrides: Partial<RowInput<typeof sessionLogs>> = {}) {
  const { id = randomUUID(), date = DATE } = overrides;
  const item = { exerciseId: 'push-up', sets: setCount, targetReps: 10, targetSeconds: null, restSec: 60 };
  const session: RowInput<typeof sessionLogs> = {
    id,
    planDayId: randomUUID(),
    date,
    startedAt: `${date}T08:00:00.000Z`,
    endedAt: `${date}T08:40:00.000Z`,
    isExtra: false,
    prescription: {
      id: 'push',
      nameKey: 'push',
      format: 'sets',
      estimatedMinutes: 40,
      items: [item],
      warmUpItems: [],
    },
    xpEarned: setCount * 10 + 50,
    ...overrides,
  };
  const sets: RowInput<typeof setLogs>[] = Array.from({ length: setCount }, (_, setIndex) => ({
    id: deriveRowId('setLogs', id, 0, setIndex),
    sessionLogId: id,
    itemIndex: 0,
    setIndex,
    exerciseId: item.exerciseId,
    reps: item.targetReps,
    loggedAt: `${date}T08:30:00.000Z`,
  }));
  return { session, sets };
}
