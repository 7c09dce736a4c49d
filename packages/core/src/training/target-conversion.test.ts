import { describe, expect, it } from 'vitest';

import { convertTarget } from './target-conversion';

describe('convertTarget', () => {
  it.each([
    [10, 30],
    [8, 25],
    [1, 10],
    [40, 60],
  ])('converts %i reps to %i seconds', (reps, seconds) => {
    expect(convertTarget({ measure: 'reps', value: reps }, 'seconds')).toEqual({
      measure: 'seconds',
      value: seconds,
    });
  });

  it.each([
    [30, 10],
    [5, 3],
    [90, 15],
  ])('converts %i seconds to %i reps', (seconds, reps) => {
    expect(convertTarget({ measure: 'seconds', value: seconds }, 'reps')).toEqual({
      measure: 'reps',
      value: reps,
    });
  });

  it('keeps a target of the same measure', () => {
    expect(convertTarget({ measure: 'reps', value: 20 }, 'reps')).toEqual({ measure: 'reps', value: 20 });
  });
});
