import { describe, expect, it } from 'vitest';

import { getNextUpdatedAt } from './updated-at';

const NOON_MS = Date.parse('2027-01-10T12:00:00.000Z');

describe('getNextUpdatedAt', () => {
  it('is the current time for a new row', () => {
    expect(getNextUpdatedAt(undefined, NOON_MS)).toBe('2027-01-10T12:00:00.000Z');
  });

  it('is the current time when the previous version is older', () => {
    expect(getNextUpdatedAt('2027-01-10T11:00:00.000Z', NOON_MS)).toBe('2027-01-10T12:00:00.000Z');
  });

  it('is 1 ms after a previous version that is ahead of the clock', () => {
    expect(getNextUpdatedAt('2027-01-12T00:00:00.000Z', NOON_MS)).toBe('2027-01-12T00:00:00.001Z');
  });

  it('ignores a corrupt previous version', () => {
    expect(getNextUpdatedAt('Invalid Date', NOON_MS)).toBe('2027-01-10T12:00:00.000Z');
  });
});
