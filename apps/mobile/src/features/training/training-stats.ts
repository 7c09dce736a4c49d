import {
  addDays,
  calculateLevel,
  calculateTrainingTotals,
  type LocalDate,
  type TrainingTotals,
} from '@aplomb/core';

import type { Queryable } from '@/db/database';

import { getCheckpointDate, readCheckpoint, storeCheckpoint } from './checkpoints';
import { EARLIEST_DATE, readTrainingDays } from './training-days';

export interface TrainingStats extends TrainingTotals {
  level: number;
}

/** Adds the recent days to the stored checkpoint, so that the cost does not grow with the history. */
export function readTrainingStats(database: Queryable, today: LocalDate): Promise<TrainingStats> {
  return database.transaction(async (transaction) => {
    const checkpoint = await readCheckpoint(transaction, 'totals', today);
    const initialTotals = checkpoint?.totals ?? undefined;
    const startDate = checkpoint && initialTotals ? addDays(checkpoint.lastDate, 1) : EARLIEST_DATE;
    const days = await readTrainingDays(transaction, startDate, today);

    const lastDate = getCheckpointDate(today);
    if (startDate <= lastDate) {
      const coveredDays = days.filter((day) => day.date <= lastDate);
      const coveredTotals = calculateTrainingTotals(coveredDays, today, initialTotals);
      await storeCheckpoint(transaction, { kind: 'totals', lastDate, totals: coveredTotals });
    }

    const totals = calculateTrainingTotals(days, today, initialTotals);
    return { ...totals, level: calculateLevel(totals.totalXp) };
  });
}
