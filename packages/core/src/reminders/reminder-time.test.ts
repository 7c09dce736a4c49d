import { describe, expect, it } from 'vitest';

import { addMinutes } from './reminder-time';

describe('addMinutes', () => {
  it.each([
    ['18:00', 15, '18:15'],
    ['08:55', 5, '09:00'],
    ['23:30', 60, '00:30'],
    ['00:00', -5, '23:55'],
  ])('moves %s by %i minutes to %s', (time, minuteCount, expected) => {
    expect(addMinutes(time, minuteCount)).toBe(expected);
  });
});
