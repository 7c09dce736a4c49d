import type { Equipment } from '@aplomb/catalog';
import type { Focus, Locale, Sex } from '@aplomb/core';

export interface Persona {
  sex: Sex;
  age: number;
  heightCm: number;
  startWeightKg: number;
  targetWeightKg: number;
  startWaistCm: number;
  activityLevel: number;
  focus: Focus;
  sessionsPerWeek: number;
  equipment: Equipment[];
  /** File names in e2e/fixtures/photos. */
  dayOnePhoto: string;
  latestPhoto: string;
}

/** Training days, as offsets from today's weekday. */
export const TRAINING_DAY_OFFSETS = [0, 2, 3, 5];

const SHARED_ANSWERS = {
  activityLevel: 3,
  focus: 'definition',
  sessionsPerWeek: TRAINING_DAY_OFFSETS.length,
} as const;

export const PERSONAS: Record<Locale, Persona> = {
  en: {
    ...SHARED_ANSWERS,
    sex: 'm',
    age: 30,
    heightCm: 180,
    startWeightKg: 86,
    targetWeightKg: 79,
    startWaistCm: 96,
    equipment: ['floor', 'bar', 'dip'],
    dayOnePhoto: 'male-32.jpg',
    latestPhoto: 'male-25.jpg',
  },
  fr: {
    ...SHARED_ANSWERS,
    sex: 'f',
    age: 34,
    heightCm: 168,
    startWeightKg: 68,
    targetWeightKg: 61,
    startWaistCm: 82,
    equipment: ['floor', 'bar', 'bands'],
    dayOnePhoto: 'female-32.jpg',
    latestPhoto: 'female-25.jpg',
  },
};
