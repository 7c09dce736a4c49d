import {
  addDays,
  calculateLevel,
  calculateTrainingTotals,
  type LocalDate,
  type TrainingTotals,
} from '@aplomb/core';
import { lt } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { trainingCheckpoints } from '@/db/schema/training';

import { EARLIEST_DATE, readTrainingDays } from './training-days';

export interface TrainingStats extends TrainingTotals {
  level: number;
}

// Yesterday stays out of the checkpoint, because its session can still be running after midnight.
const CHECKPOINT_AGE_DAYS = 2;

/** Adds the recent days to the stored checkpoint, so that the cost does not grow with the history. */
export function readTrainingStats(database: Queryable, today: LocalDate): Promise<TrainingStats> {
  return database.transaction(async (transaction) => {
    const [checkpoint] = await transaction
      .select()
      .from(trainingCheckpoints)
      .where(lt(trainingCheckpoints.lastDate, today));
    const startDate = checkpoint ? addDays(checkpoint.lastDate, 1) : EARLIEST_DATE;
    const days = await readTrainingDays(transaction, startDate, today);

    const lastDate = addDays(today, -CHECKPOINT_AGE_DAYS);
    if (startDate <= lastDate) {
      const coveredDays = days.filter((day) => day.date <= lastDate);
      const coveredTotals = calculateTrainingTotals(coveredDays, today, checkpoint);
      await transaction.delete(trainingCheckpoints);
      await transaction.insert(trainingCheckpoints).values({ ...coveredTotals, lastDate });
    }

    const { totalXp, streak, bestStreak, sessionCount } = calculateTrainingTotals(days, today, checkpoint);
    return { totalXp, streak, bestStreak, sessionCount, level: calculateLevel(totalXp) };
  });
}
