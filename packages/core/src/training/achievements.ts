import { sumBy, type LocalDate } from '../basics';
import {
  ACHIEVEMENT_RULES,
  type AchievementCategory,
  type AchievementCode,
  type AchievementRule,
} from './achievement-catalog';
import { isFinishedSession, type DaySession, type TrainingDay } from './day-status';
import { addDayToTotals, EMPTY_TRAINING_TOTALS } from './totals';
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

/** Where the evaluation of one rule stands. value is in XP for a level and in seconds for hold time. */
interface AchievementCounter {
  value: number;
  unlockedOn: LocalDate | null;
}

export type AchievementCounters = Partial<Record<AchievementCode, AchievementCounter>>;

const EMPTY_COUNTER: AchievementCounter = { value: 0, unlockedOn: null };

/** Computes a counter's next value from its current one. */
interface CounterUpdate {
  date: LocalDate;
  getNextValue: (value: number) => number;
}

function listIncrements<Entry extends { date: LocalDate }>(
  entries: readonly Entry[],
  getIncrement: (entry: Entry) => number,
): CounterUpdate[] {
  return entries.map((entry) => ({ date: entry.date, getNextValue: (value) => value + getIncrement(entry) }));
}

function listTotalUpdates(
  days: readonly TrainingDay[],
  today: LocalDate,
  field: 'streak' | 'totalXp',
): CounterUpdate[] {
  return days.map((day) => ({
    date: day.date,
    getNextValue: (value) => addDayToTotals({ ...EMPTY_TRAINING_TOTALS, [field]: value }, day, today)[field],
  }));
}

function listDoneSessions(day: TrainingDay): DaySession[] {
  return day.sessions.filter(
    (session) => isFinishedSession(session) && getSessionOutcome(session) === 'done',
  );
}

function listUpdates(rule: AchievementRule, history: AchievementHistory, today: LocalDate): CounterUpdate[] {
  const { days, volumes, checkInDates, foodDays } = history;
  switch (rule.metric) {
    case 'doneSessions':
      return listIncrements(days, (day) => listDoneSessions(day).length);
    case 'extraSessions':
      return listIncrements(days, (day) => listDoneSessions(day).filter((session) => session.isExtra).length);
    case 'streak':
      return listTotalUpdates(days, today, 'streak');
    case 'level':
      return listTotalUpdates(days, today, 'totalXp');
    case 'sets':
      return listIncrements(days, (day) =>
        sumBy(day.sessions.filter(isFinishedSession), (session) => session.completedSetCount),
      );
    case 'reps':
      return listIncrements(volumes, (volume) => volume.repCount);
    case 'holdMinutes':
      return listIncrements(volumes, (volume) => volume.holdSeconds);
    case 'bestSet':
      return volumes
        .filter((volume) => rule.exerciseIds.includes(volume.exerciseId))
        .map(({ date, bestValue }) => ({ date, getNextValue: (value) => Math.max(value, bestValue) }));
    case 'checkIns':
      return checkInDates.map((date) => ({ date, getNextValue: (value) => value + 1 }));
    case 'foodDays':
      return listIncrements(foodDays, () => 1);
    case 'proteinDays':
      return listIncrements(foodDays, (day) => (day.isProteinTargetMet ? 1 : 0));
  }
}

/** Converts a counter's value to the unit of the rule's goal. */
function getProgress({ metric }: AchievementRule, value: number): number {
  if (metric === 'level') return calculateLevel(value);
  return metric === 'holdMinutes' ? Math.floor(value / 60) : value;
}

/** history must be later than everything counted in initialCounters. */
export function calculateAchievementCounters(
  history: AchievementHistory,
  today: LocalDate,
  initialCounters: AchievementCounters = {},
): AchievementCounters {
  const counters: AchievementCounters = {};
  for (const rule of ACHIEVEMENT_RULES) {
    let { value, unlockedOn } = initialCounters[rule.code] ?? EMPTY_COUNTER;
    for (const { date, getNextValue } of listUpdates(rule, history, today)) {
      value = getNextValue(value);
      if (unlockedOn === null && getProgress(rule, value) >= rule.goal) unlockedOn = date;
    }
    counters[rule.code] = { value, unlockedOn };
  }
  return counters;
}

/** history must be later than everything counted in initialCounters. */
export function evaluateAchievements(
  history: AchievementHistory,
  today: LocalDate,
  initialCounters?: AchievementCounters,
): Achievement[] {
  const counters = calculateAchievementCounters(history, today, initialCounters);
  return ACHIEVEMENT_RULES.map((rule) => {
    const { code, category, goal } = rule;
    const { value, unlockedOn } = counters[code] ?? EMPTY_COUNTER;
    return { code, category, goal, unlockedOn, progress: unlockedOn ? goal : getProgress(rule, value) };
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
