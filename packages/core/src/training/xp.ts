const XP_PER_SET = 10;
const XP_PER_DONE_SESSION = 50;
const XP_PER_SQUARED_LEVEL = 100;

export interface SetCounts {
  completedSetCount: number;
  plannedSetCount: number;
}

export interface LevelProgress {
  level: number;
  /** Total XP at which the next level starts. */
  nextLevelXp: number;
  /** From 0 at the start of the level to 1 at the start of the next. */
  fraction: number;
}

/** The number of further sets that a session needs to count as done: half of the planned sets in all. */
export function countSetsUntilDone({ completedSetCount, plannedSetCount }: SetCounts): number {
  return Math.max(0, Math.max(1, Math.ceil(plannedSetCount / 2)) - completedSetCount);
}

export function getSessionOutcome(setCounts: SetCounts): 'done' | 'partial' {
  return countSetsUntilDone(setCounts) === 0 ? 'done' : 'partial';
}

export function calculateXpBreakdown(setCounts: SetCounts): { setXp: number; bonusXp: number } {
  return {
    setXp: setCounts.completedSetCount * XP_PER_SET,
    bonusXp: getSessionOutcome(setCounts) === 'done' ? XP_PER_DONE_SESSION : 0,
  };
}

export function calculateSessionXp(setCounts: SetCounts): number {
  const { setXp, bonusXp } = calculateXpBreakdown(setCounts);
  return setXp + bonusXp;
}

export function calculateLevel(totalXp: number): number {
  return Math.floor(Math.sqrt(totalXp / XP_PER_SQUARED_LEVEL));
}

export function calculateLevelProgress(totalXp: number): LevelProgress {
  const level = calculateLevel(totalXp);
  const levelXp = XP_PER_SQUARED_LEVEL * level ** 2;
  const nextLevelXp = XP_PER_SQUARED_LEVEL * (level + 1) ** 2;
  return { level, nextLevelXp, fraction: (totalXp - levelXp) / (nextLevelXp - levelXp) };
}
