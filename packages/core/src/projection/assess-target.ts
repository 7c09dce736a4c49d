import { WEEKS_BY_HORIZON, type HorizonMonths } from '../basics';
import type { ProjectionInput } from './types';
import { calculateFloorWeight, MIN_RANGE_WIDTH, projectWeight, TARGET_TOLERANCE_KG } from './weight';

export type TargetAssessment =
  | { outlook: 'reachable' }
  /** The focus leads to the target, but the plan's full pace gets only to reachableWeightKg in the horizon. */
  | { outlook: 'beyond_horizon'; reachableWeightKg: number }
  /** The focus moves weight away from the target. */
  | { outlook: 'against_focus'; suggestedFocus: 'mass' | 'definition' }
  /** The focus holds weight, and the target does not. */
  | { outlook: 'maintenance_focus'; suggestedFocus: 'mass' | 'definition' }
  /** The target is under floorWeightKg, where a projection stops. */
  | { outlook: 'underweight'; floorWeightKg: number };

export function assessTarget(input: ProjectionInput, months: HorizonMonths): TargetAssessment {
  const { weightKg, targetWeightKg, focus } = input;
  const changeKg = targetWeightKg - weightKg;
  if (Math.abs(changeKg) < TARGET_TOLERANCE_KG) return { outlook: 'reachable' };

  const floorWeightKg = calculateFloorWeight(input);
  if (targetWeightKg < floorWeightKg) return { outlook: 'underweight', floorWeightKg };

  const suggestedFocus = changeKg > 0 ? 'mass' : 'definition';
  if (focus === 'skills' || focus === 'mobility') {
    const isWithinFluctuation = Math.abs(changeKg) <= MIN_RANGE_WIDTH * weightKg;
    return isWithinFluctuation ? { outlook: 'reachable' } : { outlook: 'maintenance_focus', suggestedFocus };
  }
  if (focus !== suggestedFocus) return { outlook: 'against_focus', suggestedFocus };

  const reachableWeightKg = projectWeight(input, WEEKS_BY_HORIZON[months]);
  const isReached = Math.abs(targetWeightKg - reachableWeightKg) < TARGET_TOLERANCE_KG;
  return isReached ? { outlook: 'reachable' } : { outlook: 'beyond_horizon', reachableWeightKg };
}
