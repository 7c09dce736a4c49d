import { findExercise } from '@aplomb/catalog';
import { expect, it } from 'vitest';

import { ACHIEVEMENT_RULES } from './achievement-catalog';

it('names only catalog exercises in skill achievements', () => {
  const exerciseIds = ACHIEVEMENT_RULES.flatMap((rule) =>
    rule.metric === 'bestSet' ? rule.exerciseIds : [],
  );
  expect(exerciseIds.filter((exerciseId) => !findExercise(exerciseId))).toEqual([]);
});
