import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { getWeekday, listDates } from '../basics';
import { planReminders, type ReminderRequest } from './schedule';

function createRequest(overrides: Partial<ReminderRequest>): ReminderRequest {
  return {
    nowMs: Date.parse('2027-03-22T09:00:00+01:00'),
    reminderTime: '18:00',
    trainingDates: [],
    checkInDueDate: null,
    lastDate: '2028-03-19',
    ...overrides,
  };
}

const listInstants = (request: ReminderRequest) =>
  planReminders(request).map(({ timestamp }) => new Date(timestamp).toISOString());
const listReminderDates = (request: ReminderRequest) => planReminders(request).map(({ date }) => date);

describe('planReminders', () => {
  beforeEach(() => vi.stubEnv('TZ', 'Europe/Paris'));
  afterEach(() => vi.unstubAllEnvs());

  it('keeps the local time across a daylight saving change', () => {
    const request = createRequest({ trainingDates: ['2027-03-26', '2027-03-29'] });

    expect(listInstants(request)).toEqual(['2027-03-26T17:00:00.000Z', '2027-03-29T16:00:00.000Z']);
  });

  it('follows the phone to another time zone', () => {
    vi.stubEnv('TZ', 'America/Montreal');

    expect(listInstants(createRequest({ trainingDates: ['2027-03-26'] }))).toEqual([
      '2027-03-26T22:00:00.000Z',
    ]);
  });

  it('keeps a reminder whose time is skipped by a daylight saving change', () => {
    const request = createRequest({ reminderTime: '02:30', trainingDates: ['2027-03-28'] });

    expect(listInstants(request)).toEqual(['2027-03-28T01:30:00.000Z']);
  });

  it('keeps the nearest 49 reminders of a 12-month plan with 6 sessions a week', () => {
    const trainingDates = listDates('2027-03-22', 364).filter((date) => getWeekday(date) !== 0);

    const dates = listReminderDates(createRequest({ trainingDates, checkInDueDate: '2027-03-28' }));

    expect(dates).toEqual(listDates('2027-03-22', 49));
  });

  it('omits the reminder of today once its time has passed', () => {
    const request = createRequest({
      nowMs: Date.parse('2027-03-22T20:00:00+01:00'),
      trainingDates: ['2027-03-22', '2027-03-24'],
    });

    expect(listReminderDates(request)).toEqual(['2027-03-24']);
  });

  it('repeats an overdue check-in on the weekday when it became due', () => {
    const request = createRequest({ checkInDueDate: '2027-03-10', lastDate: '2027-04-01' });

    expect(listReminderDates(request)).toEqual(['2027-03-24', '2027-03-31']);
  });

  it('omits training days after lastDate', () => {
    const request = createRequest({ trainingDates: ['2027-03-24', '2027-03-26'], lastDate: '2027-03-25' });

    expect(listReminderDates(request)).toEqual(['2027-03-24']);
  });
});
