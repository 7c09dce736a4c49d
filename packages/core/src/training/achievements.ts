import { sumBy, type LocalDate } from '../basics';
import {
  ACHIEVEMENT_RULES,
  type AchievementCategory,
  type AchievementCode,
  type AchievementRule,
} from './achievement-catalog';
import { isFinishedSession, type DaySession, type TrainingDay } from './day-status';
import { addDayToTotals, EMPTY_TRAINING_TOTALS, type TrainingTotals } from './totals';
import { calculateLevel, getSessionOutcome } from './xp';

/** The sets of one exercise in one finished session. */
export interface ExerciseVolume {
  date: LocalDate;
  exerciseId: string;
  repCount: number;
  holdSeconds: number;
  /** The best single set, in reps or seconds. */
  bestValue: number;
}

/** Every list is in date order. */
export interface AchievementHistory {
  days: readonly TrainingDay[];
  volumes: readonly ExerciseVolume[];
  checkInDates: readonly LocalDate[];
  foodDays: readonly { date: LocalDate; isProteinTargetMet: boolean }[];
}

export interface Achievement {
  code: AchievementCode;
  category: AchievementCategory;
  goal: number;
  /** At most goal. */
  progress: number;
  unlockedOn: LocalDate | null;
}

interface Sample {
  date: LocalDate;
  value: number;
}

function accumulateSamples<Entry extends { date: LocalDate }>(
  entries: readonly Entry[],
  getIncrement: (entry: Entry) => number,
): Sample[] {
  let total = 0;
  return entries.map((entry) => {
    total += getIncrement(entry);
    return { date: entry.date, value: total };
  });
}

function sampleTotals(
  days: readonly TrainingDay[],
  today: LocalDate,
  getValue: (totals: TrainingTotals) => number,
) {
  let totals = EMPTY_TRAINING_TOTALS;
  return days.map((day): Sample => {
    totals = addDayToTotals(totals, day, today);
    return { date: day.date, value: getValue(totals) };
  });
}

function listDoneSessions(day: TrainingDay): DaySession[] {
  return day.sessions.filter(
    (session) => isFinishedSession(session) && getSessionOutcome(session) === 'done',
  );
}

function listSamples(rule: AchievementRule, history: AchievementHistory, today: LocalDate): Sample[] {
  const { days, volumes, checkInDates, foodDays } = history;
  switch (rule.metric) {
    case 'doneSessions':
      return accumulateSamples(days, (day) => listDoneSessions(day).length);
    case 'extraSessions':
      return accumulateSamples(
        days,
        (day) => listDoneSessions(day).filter((session) => session.isExtra).length,
      );
    case 'streak':
      return sampleTotals(days, today, (totals) => totals.streak);
    case 'level':
      return sampleTotals(days, today, (totals) => calculateLevel(totals.totalXp));
    case 'sets':
      return accumulateSamples(days, (day) =>
        sumBy(day.sessions.filter(isFinishedSession), (session) => session.completedSetCount),
      );
    case 'reps':
      return accumulateSamples(volumes, (volume) => volume.repCount);
    case 'holdMinutes':
      return accumulateSamples(volumes, (volume) => volume.holdSeconds).map(({ date, value }) => ({
        date,
        value: Math.floor(value / 60),
      }));
    case 'bestSet':
      return volumes
        .filter((volume) => rule.exerciseIds.includes(volume.exerciseId))
        .map(({ date, bestValue }) => ({ date, value: bestValue }));
    case 'checkIns':
      return checkInDates.map((date, index) => ({ date, value: index + 1 }));
    case 'foodDays':
      return accumulateSamples(foodDays, () => 1);
    case 'proteinDays':
      return accumulateSamples(foodDays, (day) => (day.isProteinTargetMet ? 1 : 0));
  }
}

function getProgress(rule: AchievementRule, samples: Sample[]): number {
  // A broken streak starts over, so its progress is the current value and not the best one.
  if (rule.metric === 'streak') return samples.at(-1)?.value ?? 0;
  return samples.reduce((best, sample) => Math.max(best, sample.value), 0);
}

export function evaluateAchievements(history: AchievementHistory, today: LocalDate): Achievement[] {
  return ACHIEVEMENT_RULES.map((rule) => {
    const { code, category, goal } = rule;
    const samples = listSamples(rule, history, today);
    const unlockedOn = samples.find((sample) => sample.value >= goal)?.date ?? null;
    return { code, category, goal, unlockedOn, progress: unlockedOn ? goal : getProgress(rule, samples) };
  });
}

export function listNewAchievements(
  before: readonly Achievement[],
  after: readonly Achievement[],
): Achievement[] {
  const unlockedCodes = new Set(
    before.filter(({ unlockedOn }) => unlockedOn !== null).map(({ code }) => code),
  );
  return after.filter(({ code, unlockedOn }) => unlockedOn !== null && !unlockedCodes.has(code));
}
