import { describe, expect, it } from 'vitest';

import { calculateRetryDelayMs } from './retry-delay';

describe('calculateRetryDelayMs', () => {
  it('doubles with each failure', () => {
    expect([1, 2, 3].map((failureCount) => calculateRetryDelayMs(failureCount, 1))).toEqual([
      2000, 4000, 8000,
    ]);
  });

  it('halves the delay at the lowest jitter', () => {
    expect(calculateRetryDelayMs(3, 0)).toBe(4000);
  });

  it('never exceeds one minute', () => {
    expect(calculateRetryDelayMs(5000, 1)).toBe(60_000);
  });
});
