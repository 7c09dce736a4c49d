import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  roundTo,
  type LocalDate,
} from '@aplomb/core';
import { deriveRowId } from '@aplomb/mobile/src/db/row-ids';

import { createRowVersion, toTimestamp, type Schemas } from './changes';
import { getNoise } from './noise';
import type { Persona } from './personas';

export const CHECK_IN_HOUR = 8;

const WEEKLY_LOSS_KG = 0.28;
const WEIGHT_NOISE_KG = 0.6;
const WAIST_CM_PER_KG = 1.3;
// A waist in the first two weeks would become an input of the projection.
const WEEKS_WITHOUT_WAIST = [1, 2, 6];

/** One check-in a week after startDate and before endDate. When endDate is whole weeks later, the next is due on it. */
export function createCheckIns(
  persona: Persona,
  startDate: LocalDate,
  endDate: LocalDate,
): Schemas['CheckInRow'][] {
  const checkInCount = Math.max(0, Math.ceil(countDaysBetween(startDate, endDate) / DAYS_PER_WEEK) - 1);
  return Array.from({ length: checkInCount }, (_, index) => {
    const weekCount = index + 1;
    const date = addDays(startDate, weekCount * DAYS_PER_WEEK);
    const lossKg = Math.min(WEEKLY_LOSS_KG * weekCount, persona.startWeightKg - persona.targetWeightKg);
    const noiseKg = (getNoise(`weight:${weekCount}`) - 0.5) * WEIGHT_NOISE_KG;
    const waistCm = Math.round((persona.startWaistCm - lossKg * WAIST_CM_PER_KG) * 2) / 2;
    return {
      ...createRowVersion(deriveRowId('checkIns', getWeekStart(date)), toTimestamp(date, CHECK_IN_HOUR)),
      date,
      weightKg: roundTo(persona.startWeightKg - lossKg + noiseKg, 1),
      waistCm: WEEKS_WITHOUT_WAIST.includes(weekCount) ? null : waistCm,
      energy: 3 + Math.floor(getNoise(`energy:${weekCount}`) * 3),
      photoId: null,
    };
  });
}
