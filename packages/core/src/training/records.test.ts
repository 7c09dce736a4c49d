import { describe, expect, it } from 'vitest';

import { listNewRecords } from './records';

const previousBestValues = new Map([['pull-up', 6]]);
const createSet = (exerciseId: string, reps: number) => ({
  exerciseId,
  reps,
  seconds: null,
  itemIndex: 0,
  setIndex: 0,
  swappedFrom: null,
  loggedAt: '2027-01-11T18:00:00.000Z',
});

describe('listNewRecords', () => {
  it('reports the best set of an exercise once', () => {
    const sets = [createSet('pull-up', 7), createSet('pull-up', 9), createSet('pull-up', 8)];
    expect(listNewRecords(sets, previousBestValues)).toMatchObject([
      { exerciseId: 'pull-up', measure: 'reps', value: 9, previousValue: 6 },
    ]);
  });

  it('does not report a tie', () => {
    expect(listNewRecords([createSet('pull-up', 6)], previousBestValues)).toEqual([]);
  });

  it('does not report the first result for an exercise', () => {
    expect(listNewRecords([createSet('push-up', 20)], previousBestValues)).toEqual([]);
  });

  it('does not count a swap towards the original exercise', () => {
    const swappedSet = { ...createSet('ring-row', 12), swappedFrom: 'pull-up' };
    expect(listNewRecords([swappedSet], previousBestValues)).toEqual([]);
  });
});
