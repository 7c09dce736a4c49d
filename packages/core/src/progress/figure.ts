import { estimateBodyFat, type ProjectionEstimate, type ProjectionInput } from '../projection';

/**
 * The body fat, in percent, of the illustration that stands for the trainee at weightKg.
 * It follows the projection where that passes through weightKg, and the numeric equation elsewhere.
 */
export function estimateFigureBodyFat(
  { input, estimate }: { input: ProjectionInput; estimate: ProjectionEstimate },
  weightKg: number,
): number {
  const startBodyFat = (estimate.startBodyFatLow + estimate.startBodyFatHigh) / 2;
  if (weightKg === input.weightKg) return startBodyFat;

  const horizon = estimate.horizons.find(
    ({ weightKgLow, weightKgHigh }) => weightKg >= weightKgLow && weightKg <= weightKgHigh,
  );
  if (horizon) return (horizon.bodyFatLow + horizon.bodyFatHigh) / 2;

  const numbers = { ...input, waistCm: null };
  return startBodyFat + estimateBodyFat({ ...numbers, weightKg }) - estimateBodyFat(numbers);
}
