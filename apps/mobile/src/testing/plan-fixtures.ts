import { addDays, getWeekday, listDates, type LocalDate } from '@aplomb/core';
import { randomUUID } from 'node:crypto';
import type { PlanWithDays } from '@/db/plans';
import type { SessionTemplate } from '@/db/schema/plans';

export const TEST_PROFILE = {
  sex: 'm' as const,
  birthYear: 1997,
  heightCm: 180,
  startWeightKg: 80,
  targetWeightKg: 75,
  activityLevel: 3,
  maxPushUps: null,
  maxPullUps: null,
  maxSquats: null,
};

/** Twelve sets: four exercises of three sets. */
export function createTemplate(overrides: Partial<SessionTemplate> = {}): SessionTemplate {
  const items = ['push-up', 'pull-up', 'squat', 'glute-bridge'].map((exerciseId) => ({
    exerciseId,
    sets: 3,
    targetReps: 10,
    targetSeconds: null,
    restSec: 90,
  }));
  return {
    id: randomUUID(),
    nameKey: 'fullBodyA',
    format: 'sets',
    estimatedMinutes: 35,
    items,
    warmUpItems: [],
    ...overrides,
  };
}

interface PlanOptions extends Partial<Omit<PlanWithDays, 'days'>> {
  startDate: LocalDate;
  template?: SessionTemplate;
}

/** Thirteen weeks with four sessions each, on days 1, 3, 5 and 6. With isLocked, only week 1 has templates. */
export function createPlan({
  startDate,
  template = createTemplate(),
  ...overrides
}: PlanOptions): PlanWithDays {
  const { weeks = 13, isLocked = false } = overrides;
  const weekdays = [0, 2, 4, 5].map((offset) => getWeekday(addDays(startDate, offset)));
  return {
    id: randomUUID(),
    status: 'active',
    revision: 1,
    isLocked,
    startDate,
    endDate: addDays(startDate, weeks * 7 - 1),
    weeks,
    generatedAt: `${startDate}T00:00:00.000Z`,
    requestSnapshot: {
      focus: 'definition',
      sessionsPerWeek: 4,
      horizonMonths: 3,
      weekdays,
      equipment: ['floor', 'bar'],
    },
    adaptations: [],
    days: listDates(startDate, weeks * 7).map((date, index) => {
      const isTraining = weekdays.includes(getWeekday(date));
      const isDayLocked = isLocked && index >= 7;
      return {
        id: randomUUID(),
        date,
        type: isTraining ? 'training' : 'rest',
        isLocked: isDayLocked,
        template: isTraining && !isDayLocked ? template : null,
      };
    }),
    ...overrides,
  };
}
