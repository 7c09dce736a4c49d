import { PROGRESSIONS } from '@aplomb/catalog';

export interface ProgressionStep {
  progressionId: string;
  exerciseId: string;
  /** From 1. */
  stepNumber: number;
  stepCount: number;
}

const WARM_UP_PROGRESSION_ID = 'warm-up';

/** The hardest of exerciseIds in each progression that has one, in catalog order. */
export function listReachedSteps(exerciseIds: readonly string[]): ProgressionStep[] {
  return PROGRESSIONS.filter(({ id }) => id !== WARM_UP_PROGRESSION_ID).flatMap((progression) => {
    const exerciseId = progression.exerciseIds.filter((id) => exerciseIds.includes(id)).at(-1);
    if (exerciseId === undefined) return [];
    return {
      progressionId: progression.id,
      exerciseId,
      stepNumber: progression.exerciseIds.indexOf(exerciseId) + 1,
      stepCount: progression.exerciseIds.length,
    };
  });
}
