import { describe, expect, it } from 'vitest';

import { parseAmountValue } from './prescription';

describe('parseAmountValue', () => {
  it.each([
    ['0', 0],
    [' 12 ', 12],
    ['200', 200],
  ])('accepts %j reps', (text, expectedValue) => {
    expect(parseAmountValue(text, 'reps')).toBe(expectedValue);
  });

  it.each(['', '201', '-1', '7,5', '1e2', 'ten'])('refuses %j reps', (text) => {
    expect(parseAmountValue(text, 'reps')).toBeNull();
  });

  it('accepts 600 seconds', () => {
    expect(parseAmountValue('600', 'seconds')).toBe(600);
  });

  it('refuses 601 seconds', () => {
    expect(parseAmountValue('601', 'seconds')).toBeNull();
  });
});
