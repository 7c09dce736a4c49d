import englishExercises from '../../locales/en/exercises.json';
import englishMuscles from '../../locales/en/muscles.json';
import englishProgressions from '../../locales/en/progressions.json';
import frenchExercises from '../../locales/fr/exercises.json';
import frenchMuscles from '../../locales/fr/muscles.json';
import frenchProgressions from '../../locales/fr/progressions.json';
import type { Muscle } from '../exercises';

export interface ExerciseText {
  name: string;
  cues: string[];
  mistake: string;
}

interface Translations {
  exercises: Record<string, ExerciseText>;
  progressions: Record<string, string>;
  muscles: Record<Muscle, string>;
}

type TextLocale = 'en' | 'fr';

const TRANSLATIONS: Record<TextLocale, Translations> = {
  en: { exercises: englishExercises, progressions: englishProgressions, muscles: englishMuscles },
  fr: { exercises: frenchExercises, progressions: frenchProgressions, muscles: frenchMuscles },
};

export function getExerciseText(id: string, locale: TextLocale): ExerciseText {
  const text = TRANSLATIONS[locale].exercises[id];
  if (!text) throw new Error(`No text for exercise id "${id}" in locale "${locale}"`);
  return text;
}

export function getProgressionName(id: string, locale: TextLocale): string {
  const name = TRANSLATIONS[locale].progressions[id];
  if (!name) throw new Error(`No name for progression id "${id}" in locale "${locale}"`);
  return name;
}

export function getMuscleName(muscle: Muscle, locale: TextLocale): string {
  return TRANSLATIONS[locale].muscles[muscle];
}
