import { describe, expect, it } from 'vitest';

import {
  EXERCISES,
  findExercise,
  fitsEquipment,
  getExercise,
  getProgression,
  PROGRESSIONS,
} from './exercises';
import { EQUIPMENT, PATTERNS, type Exercise } from './types';

function listIds(isMatch: (exercise: Exercise) => boolean): string[] {
  return EXERCISES.filter(isMatch).map(({ id }) => id);
}

describe('exercises', () => {
  it('has at least 120 distinct ids', () => {
    expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(EXERCISES.length);
    expect(EXERCISES.length).toBeGreaterThanOrEqual(120);
  });

  it('uses kebab-case ids', () => {
    expect(listIds(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('derives text keys and the demo file name from the id', () => {
    for (const { id, nameKey, cueKeys, demoAsset } of EXERCISES) {
      expect({ nameKey, cueKeys, demoAsset }).toEqual({
        nameKey: `${id}.name`,
        cueKeys: [`${id}.cues.0`, `${id}.cues.1`, `${id}.cues.2`],
        demoAsset: `${id}.mp4`,
      });
    }
  });

  it('rates difficulty from 1 to 5', () => {
    expect(new Set(EXERCISES.map(({ difficulty }) => difficulty))).toEqual(new Set([1, 2, 3, 4, 5]));
  });

  it('covers every equipment type', () => {
    expect(new Set(EXERCISES.flatMap(({ equipment }) => equipment))).toEqual(new Set(EQUIPMENT));
  });

  it('gives every exercise a primary muscle', () => {
    expect(listIds(({ primaryMuscles }) => primaryMuscles.length === 0)).toEqual([]);
  });

  it('never lists a muscle as both primary and secondary', () => {
    const hasOverlap = (exercise: Exercise) =>
      exercise.secondaryMuscles.some((muscle) => exercise.primaryMuscles.includes(muscle));

    expect(listIds(hasOverlap)).toEqual([]);
  });

  it.each(PATTERNS)('leaves a floor-only beginner two swap options for every %s exercise', (pattern) => {
    const exerciseIds = listIds(
      (exercise) => exercise.pattern === pattern && exercise.difficulty <= 2 && fitsEquipment(exercise, []),
    );

    expect(exerciseIds.length).toBeGreaterThanOrEqual(3);
  });
});

describe('progressions', () => {
  it('lists every exercise once, under its own progression and pattern', () => {
    const entries = PROGRESSIONS.flatMap((progression) =>
      progression.exerciseIds.map((id) => [id, progression.id, progression.pattern]),
    );

    expect(entries).toEqual(EXERCISES.map(({ id, progressionId, pattern }) => [id, progressionId, pattern]));
  });

  it('orders exercises from the easiest to the hardest', () => {
    for (const { exerciseIds } of PROGRESSIONS) {
      const difficulties = exerciseIds.map((id) => getExercise(id).difficulty);
      expect(difficulties).toEqual([...difficulties].sort());
    }
  });

  it('starts every progression on the floor, except the skills that hang from a bar or rings', () => {
    const equippedIds = PROGRESSIONS.filter(
      ({ exerciseIds }) => !exerciseIds.slice(0, 1).every((id) => fitsEquipment(getExercise(id), [])),
    ).map(({ id }) => id);

    expect(equippedIds).toEqual(['muscle-up', 'front-lever']);
  });
});

describe('lookup', () => {
  it('finds nothing for an unknown exercise id', () => {
    expect(findExercise('bench-press')).toBeUndefined();
  });

  it('names an unknown exercise id in its error', () => {
    expect(() => getExercise('bench-press')).toThrow('Unknown exercise id "bench-press"');
  });

  it('names an unknown progression id in its error', () => {
    expect(() => getProgression('bench')).toThrow('Unknown progression id "bench"');
  });
});

describe('fitsEquipment', () => {
  it('accepts a floor exercise when floor is not listed', () => {
    expect(fitsEquipment(getExercise('push-up'), ['rings'])).toBe(true);
  });

  it('requires every piece of equipment that an exercise lists', () => {
    const exercise = getExercise('band-assisted-pull-up');

    expect([fitsEquipment(exercise, ['bar']), fitsEquipment(exercise, ['bar', 'bands'])]).toEqual([
      false,
      true,
    ]);
  });
});
