import type { ProjectionInput } from './types';

export function createInput(overrides: Partial<ProjectionInput> = {}): ProjectionInput {
  return {
    sex: 'm',
    age: 30,
    heightCm: 180,
    weightKg: 80,
    targetWeightKg: 72,
    focus: 'definition',
    sessionsPerWeek: 4,
    ...overrides,
  };
}
