import { addDays, type LocalDate } from '@aplomb/core';
import { and, eq, lt } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { trainingCheckpoints, type TrainingCheckpoint } from '@/db/schema/training';

// Yesterday stays out of a checkpoint, because its session can still be running after midnight.
const CHECKPOINT_AGE_DAYS = 2;

/** The lastDate of a checkpoint that is stored today. */
export function getCheckpointDate(today: LocalDate): LocalDate {
  return addDays(today, -CHECKPOINT_AGE_DAYS);
}

export async function readCheckpoint(
  transaction: Queryable,
  kind: TrainingCheckpoint['kind'],
  today: LocalDate,
): Promise<TrainingCheckpoint | undefined> {
  const [checkpoint] = await transaction
    .select()
    .from(trainingCheckpoints)
    .where(and(eq(trainingCheckpoints.kind, kind), lt(trainingCheckpoints.lastDate, today)));
  return checkpoint;
}

export async function storeCheckpoint(
  transaction: Queryable,
  checkpoint: typeof trainingCheckpoints.$inferInsert,
): Promise<void> {
  await transaction
    .insert(trainingCheckpoints)
    .values(checkpoint)
    .onConflictDoUpdate({ target: trainingCheckpoints.kind, set: checkpoint });
}
