import { getSetAmount, type Amount, type LoggedSet } from './prescription';

export interface NewRecord extends Amount {
  exerciseId: string;
  previousValue: number;
  /** Identifies the set that first reached the value. */
  loggedAt: string;
}

/**
 * The best set of each exercise that beats its entry in previousBestValues, keyed by exercise id.
 * The first result for an exercise is a baseline, not a new record.
 */
export function listNewRecords(
  sets: readonly LoggedSet[],
  previousBestValues: ReadonlyMap<string, number>,
): NewRecord[] {
  const records = new Map<string, NewRecord>();
  for (const { exerciseId, loggedAt, ...result } of sets) {
    const amount = getSetAmount(result);
    const previousValue = previousBestValues.get(exerciseId);
    if (previousValue === undefined) continue;
    if (amount.value > (records.get(exerciseId)?.value ?? previousValue)) {
      records.set(exerciseId, { exerciseId, previousValue, loggedAt, ...amount });
    }
  }
  return [...records.values()];
}
