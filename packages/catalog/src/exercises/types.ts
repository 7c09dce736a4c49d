export const PATTERNS = ['push', 'pull', 'legs', 'core', 'skill', 'mobility'] as const;
export type Pattern = (typeof PATTERNS)[number];

/** `floor` includes a wall and a sturdy chair or bench. */
export const EQUIPMENT = ['bar', 'dip', 'rings', 'bands', 'floor'] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const MEASURES = ['reps', 'seconds'] as const;
export type Measure = (typeof MEASURES)[number];

export const MUSCLES = [
  'chest',
  'front_delts',
  'side_delts',
  'rear_delts',
  'abs',
  'obliques',
  'traps',
  'upper_back',
  'lats',
  'lower_back',
  'glutes',
  'biceps',
  'triceps',
  'forearms',
  'quads',
  'adductors',
  'hamstrings',
  'calves',
  'tibialis',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export interface Exercise {
  id: string;
  nameKey: string;
  pattern: Pattern;
  progressionId: string;
  /** Every listed item is required. */
  equipment: Equipment[];
  /** 1 to 5. */
  difficulty: number;
  measure: Measure;
  isPerSide: boolean;
  primaryMuscles: Muscle[];
  secondaryMuscles: Muscle[];
  demoAsset: string;
  cueKeys: string[];
}

export interface Progression {
  id: string;
  pattern: Pattern;
  /** Ordered from the easiest to the hardest, over all equipment types. */
  exerciseIds: string[];
}
