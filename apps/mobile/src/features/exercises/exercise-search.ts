import {
  EXERCISES,
  getExerciseText,
  getMuscleName,
  getProgressionName,
  PROGRESSIONS,
  getExercise,
  type Equipment,
  type Exercise,
  type Pattern,
} from '@aplomb/catalog';
import { createSearchIndex, LOCALES, type Locale, type SearchIndex } from '@aplomb/core';

export interface ExerciseFilters {
  query: string;
  pattern: Pattern | null;
  equipment: Equipment | null;
}

const indexes: Partial<Record<Locale, SearchIndex<Exercise>>> = {};

function searchExercises(query: string, locale: Locale): Exercise[] {
  const index = (indexes[locale] ??= createSearchIndex(
    EXERCISES.map((exercise) => ({
      item: exercise,
      name: getExerciseText(exercise.id, locale).name,
      synonyms: [
        // French trainees use many English names.
        ...LOCALES.map((otherLocale) => getExerciseText(exercise.id, otherLocale).name),
        getProgressionName(exercise.progressionId, locale),
        ...exercise.primaryMuscles.map((muscle) => getMuscleName(muscle, locale)),
      ],
    })),
  ));
  return index.search(query);
}

/** Ordered by relevance, or by progression when the query is blank. */
export function filterExercises({ query, pattern, equipment }: ExerciseFilters, locale: Locale): Exercise[] {
  const exercises =
    query.trim() === ''
      ? PROGRESSIONS.flatMap(({ exerciseIds }) => exerciseIds.map(getExercise))
      : searchExercises(query, locale);
  return exercises.filter(
    (exercise) =>
      (pattern === null || exercise.pattern === pattern) &&
      (equipment === null || getMainEquipment(exercise).includes(equipment)),
  );
}

/** The floor counts only when nothing else is needed. */
export function getMainEquipment({ equipment }: Exercise): Equipment[] {
  const apparatus = equipment.filter((name) => name !== 'floor');
  return apparatus.length > 0 ? apparatus : ['floor'];
}
