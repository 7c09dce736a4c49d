export const ACHIEVEMENT_CATEGORIES = ['consistency', 'volume', 'skills', 'checkIns', 'nutrition'] as const;
export type AchievementCategory = (typeof ACHIEVEMENT_CATEGORIES)[number];

export type AchievementMetric =
  | 'doneSessions'
  | 'extraSessions'
  | 'streak'
  | 'level'
  | 'sets'
  | 'reps'
  | 'holdMinutes'
  | 'checkIns'
  | 'foodDays'
  | 'proteinDays';

export type AchievementRule = { category: AchievementCategory; goal: number } & (
  | { metric: AchievementMetric }
  /** The best single set of any of exerciseIds, in reps or seconds. */
  | { metric: 'bestSet'; exerciseIds: readonly string[] }
);

/** In display order. */
export const ACHIEVEMENT_RULES = [
  { code: 'firstSession', category: 'consistency', metric: 'doneSessions', goal: 1 },
  { code: 'sessions10', category: 'consistency', metric: 'doneSessions', goal: 10 },
  { code: 'sessions100', category: 'consistency', metric: 'doneSessions', goal: 100 },
  { code: 'streak3', category: 'consistency', metric: 'streak', goal: 3 },
  { code: 'streak10', category: 'consistency', metric: 'streak', goal: 10 },
  { code: 'streak30', category: 'consistency', metric: 'streak', goal: 30 },
  { code: 'extraSession', category: 'consistency', metric: 'extraSessions', goal: 1 },
  { code: 'level5', category: 'consistency', metric: 'level', goal: 5 },
  { code: 'level10', category: 'consistency', metric: 'level', goal: 10 },

  { code: 'sets100', category: 'volume', metric: 'sets', goal: 100 },
  { code: 'reps1000', category: 'volume', metric: 'reps', goal: 1000 },
  { code: 'holdMinutes10', category: 'volume', metric: 'holdMinutes', goal: 10 },
  { code: 'sets1000', category: 'volume', metric: 'sets', goal: 1000 },
  { code: 'reps10000', category: 'volume', metric: 'reps', goal: 10_000 },
  { code: 'holdMinutes120', category: 'volume', metric: 'holdMinutes', goal: 120 },

  { code: 'pushUps', category: 'skills', metric: 'bestSet', exerciseIds: ['push-up'], goal: 12 },
  { code: 'plank', category: 'skills', metric: 'bestSet', exerciseIds: ['plank'], goal: 45 },
  {
    code: 'firstPullUp',
    category: 'skills',
    metric: 'bestSet',
    exerciseIds: ['pull-up', 'ring-pull-up'],
    goal: 1,
  },
  { code: 'dips', category: 'skills', metric: 'bestSet', exerciseIds: ['dip', 'ring-dip'], goal: 10 },
  {
    code: 'pullUps',
    category: 'skills',
    metric: 'bestSet',
    exerciseIds: ['pull-up', 'ring-pull-up'],
    goal: 10,
  },
  {
    code: 'handstand',
    category: 'skills',
    metric: 'bestSet',
    exerciseIds: ['wall-handstand', 'handstand'],
    goal: 20,
  },
  { code: 'lSit', category: 'skills', metric: 'bestSet', exerciseIds: ['l-sit'], goal: 10 },
  { code: 'pistolSquat', category: 'skills', metric: 'bestSet', exerciseIds: ['pistol-squat'], goal: 1 },
  {
    code: 'muscleUp',
    category: 'skills',
    metric: 'bestSet',
    exerciseIds: ['bar-muscle-up', 'ring-muscle-up'],
    goal: 1,
  },

  { code: 'firstCheckIn', category: 'checkIns', metric: 'checkIns', goal: 1 },
  { code: 'checkIns4', category: 'checkIns', metric: 'checkIns', goal: 4 },
  { code: 'checkIns12', category: 'checkIns', metric: 'checkIns', goal: 12 },

  { code: 'firstFoodDay', category: 'nutrition', metric: 'foodDays', goal: 1 },
  { code: 'proteinDays7', category: 'nutrition', metric: 'proteinDays', goal: 7 },
  { code: 'foodDays30', category: 'nutrition', metric: 'foodDays', goal: 30 },
] as const satisfies readonly (AchievementRule & { code: string })[];

export type AchievementCode = (typeof ACHIEVEMENT_RULES)[number]['code'];
