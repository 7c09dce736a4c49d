import type { Measure } from '@aplomb/catalog';

import { clamp, type Range } from '../basics';
import type { Amount } from './prescription';

// One controlled repetition keeps the muscles under tension for about this long.
const SECONDS_PER_REP = 3;
const HOLD_STEP_SECONDS = 5;
const CONVERTED_REPS_RANGE: Range = { min: 3, max: 15 };
const CONVERTED_SECONDS_RANGE: Range = { min: 10, max: 60 };

export function convertTarget(target: Amount, measure: Measure): Amount {
  if (target.measure === measure) return target;
  if (measure === 'reps') {
    return { measure, value: clamp(Math.round(target.value / SECONDS_PER_REP), CONVERTED_REPS_RANGE) };
  }
  const seconds = Math.round((target.value * SECONDS_PER_REP) / HOLD_STEP_SECONDS) * HOLD_STEP_SECONDS;
  return { measure, value: clamp(seconds, CONVERTED_SECONDS_RANGE) };
}
