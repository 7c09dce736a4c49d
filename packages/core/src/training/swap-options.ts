import { EXERCISES, fitsEquipment, type Equipment, type Exercise } from '@aplomb/catalog';

export interface SwapOption {
  exercise: Exercise;
  comparison: 'easier' | 'similar' | 'harder';
}

function compareDifficulty(exercise: Exercise, current: Exercise): SwapOption['comparison'] {
  if (exercise.difficulty === current.difficulty) return 'similar';
  return exercise.difficulty < current.difficulty ? 'easier' : 'harder';
}

/** Closest difficulty first. Ties go to the same progression, then to the easier exercise. */
export function listSwapOptions(current: Exercise, equipment: readonly Equipment[]): SwapOption[] {
  const getDifficultyGap = (exercise: Exercise) => Math.abs(exercise.difficulty - current.difficulty);
  const getProgressionRank = (exercise: Exercise) =>
    exercise.progressionId === current.progressionId ? 0 : 1;

  return EXERCISES.filter(
    (exercise) =>
      exercise.id !== current.id &&
      exercise.pattern === current.pattern &&
      fitsEquipment(exercise, equipment),
  )
    .sort(
      (first, second) =>
        getDifficultyGap(first) - getDifficultyGap(second) ||
        getProgressionRank(first) - getProgressionRank(second) ||
        first.difficulty - second.difficulty,
    )
    .map((exercise) => ({ exercise, comparison: compareDifficulty(exercise, current) }));
}
