import { calculateNutritionTarget, type DatedWeight } from '@aplomb/core';
import { deriveRowId } from '@aplomb/mobile/src/db/row-ids';

import { createRowVersion, toTimestamp, type Change } from './changes';
import type { Persona } from './personas';

export function createTargetChanges(persona: Persona, weights: readonly DatedWeight[]): Change[] {
  return weights.map(({ date, weightKg }) => ({
    table: 'nutritionTargets',
    row: {
      ...createRowVersion(deriveRowId('nutritionTargets', date), toTimestamp(date, 0)),
      ...calculateNutritionTarget({ ...persona, weightKg }),
      date,
    },
  }));
}
