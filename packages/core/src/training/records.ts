import { getSetAmount, type Amount, type SetResult } from './prescription';

export interface NewRecord extends Amount {
  exerciseId: string;
  previousValue: number;
}

/**
 * The best set of each exercise that beats its entry in previousBestValues, keyed by exercise id.
 * The first result for an exercise is a baseline, not a new record.
 */
export function listNewRecords(
  sets: readonly (SetResult & { exerciseId: string })[],
  previousBestValues: ReadonlyMap<string, number>,
): NewRecord[] {
  const records = new Map<string, NewRecord>();
  for (const { exerciseId, ...result } of sets) {
    const amount = getSetAmount(result);
    const previousValue = previousBestValues.get(exerciseId);
    if (previousValue === undefined) continue;
    if (amount.value > (records.get(exerciseId)?.value ?? previousValue)) {
      records.set(exerciseId, { exerciseId, previousValue, ...amount });
    }
  }
  return [...records.values()];
}
