import { describe, expect, it } from 'vitest';

import englishExercises from '../../locales/en/exercises.json';
import frenchExercises from '../../locales/fr/exercises.json';
import { EXERCISES, MUSCLES, PROGRESSIONS } from '../exercises';
import { getExerciseText, getMuscleName, getProgressionName } from './exercise-text';

// The session player shows all three cues on a 360 dp screen.
const MAX_CUE_LENGTH = 55;

describe.each([
  { locale: 'en', textsById: englishExercises },
  { locale: 'fr', textsById: frenchExercises },
] as const)('exercise text in $locale', ({ locale, textsById }) => {
  const texts = EXERCISES.map(({ id }) => getExerciseText(id, locale));

  it('covers exactly the exercises of the catalog', () => {
    expect(Object.keys(textsById).sort()).toEqual(EXERCISES.map(({ id }) => id).sort());
  });

  it('gives every exercise a distinct name', () => {
    expect(new Set(texts.map(({ name }) => name)).size).toBe(EXERCISES.length);
  });

  it('gives every exercise three distinct cues', () => {
    expect(texts.filter(({ cues }) => new Set(cues).size !== 3)).toEqual([]);
  });

  it('keeps every cue within the length limit', () => {
    expect(texts.flatMap(({ cues }) => cues).filter((cue) => cue.length > MAX_CUE_LENGTH)).toEqual([]);
  });

  it('ends every mistake with a full stop', () => {
    expect(texts.filter(({ mistake }) => !mistake.endsWith('.'))).toEqual([]);
  });

  it('has no straight apostrophe and no breakable space before punctuation', () => {
    const strings = texts.flatMap(({ name, cues, mistake }) => [name, ...cues, mistake]);

    expect(strings.filter((text) => /'| [:;?!]/.test(text))).toEqual([]);
  });

  it('gives every progression a distinct name', () => {
    expect(new Set(PROGRESSIONS.map(({ id }) => getProgressionName(id, locale))).size).toBe(
      PROGRESSIONS.length,
    );
  });

  it('gives every muscle a distinct name', () => {
    expect(new Set(MUSCLES.map((muscle) => getMuscleName(muscle, locale))).size).toBe(MUSCLES.length);
  });
});

describe('getExerciseText', () => {
  it('names an unknown id in its error', () => {
    expect(() => getExerciseText('burpee', 'fr')).toThrow('No text for exercise id "burpee" in locale "fr"');
  });
});
