import { createTemplate } from '@/testing/plan-fixtures';

import { getCurrentWeekIndex, getPlanWeek, listNewItems } from './plan-weeks';

const PLAN = { startDate: '2027-01-13', weeks: 13 };

function createDay(...exerciseIds: string[]) {
  const items = exerciseIds.map((exerciseId) => ({ exerciseId, sets: 3, targetReps: 8, restSec: 60 }));
  return { template: createTemplate({ items }) };
}

it('counts weeks in 7-day blocks from the start date', () => {
  expect(getPlanWeek(PLAN, 1)).toEqual({ number: 2, startDate: '2027-01-20', endDate: '2027-01-26' });
});

it.each([
  ['before the start', '2027-01-12', 0],
  ['on the last day of week 1', '2027-01-19', 0],
  ['on the first day of week 2', '2027-01-20', 1],
  ['after the end', '2027-06-01', 12],
])('finds the current week %s', (_, today, expectedIndex) => {
  expect(getCurrentWeekIndex(PLAN, today)).toBe(expectedIndex);
});

it('lists each exercise that the previous week lacks once', () => {
  const days = [createDay('push-up', 'squat'), { template: null }, createDay('push-up')];

  const items = listNewItems(days, [createDay('knee-push-up', 'squat')]);

  expect(items.map((item) => item.exerciseId)).toEqual(['push-up']);
});
