import { getExercise } from '@aplomb/catalog';
import { describe, expect, it } from 'vitest';

import { listSwapOptions } from './swap-options';

describe('listSwapOptions', () => {
  const options = listSwapOptions(getExercise('chin-up'), ['floor', 'bar']);

  it('lists only the same pattern', () => {
    expect(new Set(options.map(({ exercise }) => exercise.pattern))).toEqual(new Set(['pull']));
  });

  it('lists only owned equipment', () => {
    expect(new Set(options.flatMap(({ exercise }) => exercise.equipment))).toEqual(new Set(['floor', 'bar']));
  });

  it('leaves out the current exercise', () => {
    expect(options.map(({ exercise }) => exercise.id)).not.toContain('chin-up');
  });

  it('orders by the gap in difficulty', () => {
    const gaps = options.map(({ exercise }) => Math.abs(exercise.difficulty - 3));
    expect(gaps).toEqual([...gaps].sort());
  });

  it.each([
    ['scapular-pull-up', 'easier'],
    ['floor-lat-slide', 'similar'],
    ['pull-up', 'harder'],
  ])('labels %s as %s', (exerciseId, comparison) => {
    expect(options.find(({ exercise }) => exercise.id === exerciseId)?.comparison).toBe(comparison);
  });
});
