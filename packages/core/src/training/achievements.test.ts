import { describe, expect, it } from 'vitest';

import type { AchievementCode } from './achievement-catalog';
import {
  evaluateAchievements,
  listNewAchievements,
  type AchievementHistory,
  type ExerciseVolume,
} from './achievements';
import { createDaySession, createScheduledDay } from './test-builders';

const TODAY = '2027-02-01';

function evaluateHistory(history: Partial<AchievementHistory>) {
  return evaluateAchievements({ days: [], volumes: [], checkInDates: [], foodDays: [], ...history }, TODAY);
}

function findAchievement(code: AchievementCode, history: Partial<AchievementHistory>) {
  return evaluateHistory(history).find((achievement) => achievement.code === code);
}

function createDoneDays(...dates: string[]) {
  return dates.map((date) => createScheduledDay(date, createDaySession()));
}

function createVolume(overrides: Partial<ExerciseVolume>): ExerciseVolume {
  return {
    date: '2027-01-11',
    exerciseId: 'pull-up',
    repCount: 0,
    holdSeconds: 0,
    bestValue: 0,
    ...overrides,
  };
}

describe('evaluateAchievements', () => {
  it('locks everything without history', () => {
    expect(evaluateHistory({}).filter(({ unlockedOn, progress }) => unlockedOn || progress)).toEqual([]);
  });

  it('dates an achievement on the day that reached its goal', () => {
    const days = createDoneDays('2027-01-11', '2027-01-13', '2027-01-15', '2027-01-18');
    expect(findAchievement('streak3', { days })).toMatchObject({ unlockedOn: '2027-01-15', progress: 3 });
  });

  it('keeps a streak achievement after the streak ends', () => {
    const days = [
      ...createDoneDays('2027-01-11', '2027-01-13', '2027-01-15'),
      createScheduledDay('2027-01-18'),
    ];
    expect(findAchievement('streak3', { days })?.unlockedOn).toBe('2027-01-15');
  });

  it('shows the current streak as the progress of a locked streak achievement', () => {
    const days = [
      ...createDoneDays('2027-01-11', '2027-01-13'),
      createScheduledDay('2027-01-15'),
      ...createDoneDays('2027-01-18'),
    ];
    expect(findAchievement('streak3', { days })).toMatchObject({ unlockedOn: null, progress: 1 });
  });

  it('does not count a partial session as done', () => {
    const days = [createScheduledDay('2027-01-11', createDaySession({ completedSetCount: 2 }))];
    expect(findAchievement('firstSession', { days })?.unlockedOn).toBeNull();
  });

  it('adds up hold time in whole minutes', () => {
    const volumes = [createVolume({ holdSeconds: 100 }), createVolume({ holdSeconds: 100 })];
    expect(findAchievement('holdMinutes10', { volumes })?.progress).toBe(3);
  });

  it('measures a skill by the best single set', () => {
    const volumes = [
      createVolume({ repCount: 21, bestValue: 7 }),
      createVolume({ repCount: 15, bestValue: 5 }),
    ];
    expect(findAchievement('pullUps', { volumes })).toMatchObject({ unlockedOn: null, progress: 7 });
  });

  it('does not count another exercise towards a skill', () => {
    const volumes = [createVolume({ exerciseId: 'ring-row', bestValue: 12 })];
    expect(findAchievement('firstPullUp', { volumes })?.unlockedOn).toBeNull();
  });

  it('counts check-ins', () => {
    const checkInDates = ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25'];
    expect(findAchievement('checkIns4', { checkInDates })?.unlockedOn).toBe('2027-01-25');
  });

  it('counts only the days that met the protein target', () => {
    const foodDays = [
      { date: '2027-01-11', isProteinTargetMet: true },
      { date: '2027-01-12', isProteinTargetMet: false },
    ];
    expect(findAchievement('proteinDays7', { foodDays })?.progress).toBe(1);
  });
});

describe('listNewAchievements', () => {
  it('lists only the achievements that were locked before', () => {
    const before = evaluateHistory({ days: createDoneDays('2027-01-11', '2027-01-13') });
    const after = evaluateHistory({ days: createDoneDays('2027-01-11', '2027-01-13', '2027-01-15') });
    expect(listNewAchievements(before, after).map(({ code }) => code)).toEqual(['streak3']);
  });
});
