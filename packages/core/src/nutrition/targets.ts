import { calculateBmi, UNDERWEIGHT_BMI, type Focus, type Sex } from '../basics';
import { KCAL_PER_GRAM, type Nutrients } from './nutrients';

export interface NutritionTargetInput {
  sex: Sex;
  age: number;
  heightCm: number;
  weightKg: number;
  sessionsPerWeek: number;
  focus: Focus;
}

/** The rule that reduced the deficit of the definition focus. */
export type DeficitLimit = 'underweight' | 'basalRate';

/** The steps of the calculation. basalKcal + activityKcal + adjustmentKcal equals target.kcal. */
export interface NutritionTargetBreakdown {
  basalKcal: number;
  activityFactor: number;
  activityKcal: number;
  adjustmentKcal: number;
  deficitLimit: DeficitLimit | null;
  /** True when protein and fat were scaled down to fit the calorie target. */
  areMacrosScaled: boolean;
  target: Nutrients;
}

export const PROTEIN_GRAMS_PER_KG = 2;
export const FAT_GRAMS_PER_KG = 0.8;

export const ADJUSTMENT_KCAL_BY_FOCUS: Record<Focus, number> = {
  mass: 300,
  definition: -400,
  skills: 0,
  mobility: 0,
};

/** Mifflin-St Jeor equation. */
export function calculateBasalKcal({ sex, age, heightCm, weightKg }: NutritionTargetInput): number {
  return 10 * weightKg + 6.25 * heightCm - 5 * age + (sex === 'm' ? 5 : -161);
}

export function calculateActivityFactor(sessionsPerWeek: number): number {
  // 1.2 + 0.1 * sessionsPerWeek / 2, as one division to avoid floating-point error in the sum.
  return (24 + sessionsPerWeek) / 20;
}

function applyFocus(
  { focus, weightKg, heightCm }: NutritionTargetInput,
  basalKcal: number,
  maintenanceKcal: number,
): { kcal: number; deficitLimit: DeficitLimit | null } {
  const kcal = maintenanceKcal + ADJUSTMENT_KCAL_BY_FOCUS[focus];
  if (kcal < maintenanceKcal && calculateBmi(weightKg, heightCm) < UNDERWEIGHT_BMI) {
    return { kcal: maintenanceKcal, deficitLimit: 'underweight' };
  }
  if (kcal < basalKcal) return { kcal: basalKcal, deficitLimit: 'basalRate' };
  return { kcal, deficitLimit: null };
}

function splitMacros(kcal: number, weightKg: number) {
  const fullProteinG = PROTEIN_GRAMS_PER_KG * weightKg;
  const fullFatG = FAT_GRAMS_PER_KG * weightKg;
  const scale = Math.min(1, kcal / (fullProteinG * KCAL_PER_GRAM.proteinG + fullFatG * KCAL_PER_GRAM.fatG));
  const areMacrosScaled = scale < 1;
  // Scaled values round down so that they stay within kcal.
  const round = areMacrosScaled ? Math.floor : Math.round;
  const proteinG = round(fullProteinG * scale);
  const fatG = round(fullFatG * scale);
  const remainingKcal = kcal - proteinG * KCAL_PER_GRAM.proteinG - fatG * KCAL_PER_GRAM.fatG;
  const carbsG = Math.max(0, Math.round(remainingKcal / KCAL_PER_GRAM.carbsG));
  return { areMacrosScaled, target: { kcal, proteinG, carbsG, fatG } };
}

export function explainNutritionTarget(input: NutritionTargetInput): NutritionTargetBreakdown {
  const basalKcal = calculateBasalKcal(input);
  const activityFactor = calculateActivityFactor(input.sessionsPerWeek);
  const maintenanceKcal = basalKcal * activityFactor;
  const { kcal, deficitLimit } = applyFocus(input, basalKcal, maintenanceKcal);

  return {
    basalKcal: Math.round(basalKcal),
    activityFactor,
    activityKcal: Math.round(maintenanceKcal) - Math.round(basalKcal),
    adjustmentKcal: Math.round(kcal) - Math.round(maintenanceKcal),
    deficitLimit,
    ...splitMacros(Math.round(kcal), input.weightKg),
  };
}

export function calculateNutritionTarget(input: NutritionTargetInput): Nutrients {
  return explainNutritionTarget(input).target;
}
