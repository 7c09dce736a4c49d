import { getWeekday, type ActivityDay, type LocalDate } from '@aplomb/core';

import { getNoise } from './noise';

const SATURDAY = 6;
const KCAL_PER_STEP = 0.038;

export function createActivityDay(date: LocalDate): ActivityDay {
  const baseSteps = getWeekday(date) === SATURDAY ? 9000 : 5000;
  const steps = Math.round(baseSteps + getNoise(`steps:${date}`) * 6000);
  return { date, steps, activeKcal: Math.round(steps * KCAL_PER_STEP + getNoise(`kcal:${date}`) * 220) };
}
