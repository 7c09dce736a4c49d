import { describe, expect, it } from 'vitest';

import { assessTarget } from './assess-target';
import { createInput } from './test-inputs';

describe('assessTarget', () => {
  it('accepts a target that the plan reaches in the horizon', () => {
    expect(assessTarget(createInput(), 6)).toEqual({ outlook: 'reachable' });
  });

  it('gives the reachable weight when the horizon is too short', () => {
    expect(assessTarget(createInput(), 3)).toEqual({
      outlook: 'beyond_horizon',
      reachableWeightKg: expect.closeTo(75.3, 1),
    });
  });

  it('suggests definition when muscle mass leads away from a lower target', () => {
    expect(assessTarget(createInput({ focus: 'mass' }), 6)).toEqual({
      outlook: 'against_focus',
      suggestedFocus: 'definition',
    });
  });

  it('suggests muscle mass when mobility holds weight under a higher target', () => {
    expect(assessTarget(createInput({ focus: 'mobility', targetWeightKg: 86 }), 6)).toEqual({
      outlook: 'maintenance_focus',
      suggestedFocus: 'mass',
    });
  });

  it('gives the weight at BMI 18.5 when the target is under it', () => {
    expect(assessTarget(createInput({ targetWeightKg: 55 }), 12)).toEqual({
      outlook: 'underweight',
      floorWeightKg: expect.closeTo(59.9, 1),
    });
  });

  it('accepts an underweight target that is above an underweight start', () => {
    const input = createInput({ focus: 'mass', weightKg: 52, targetWeightKg: 56 });

    expect(assessTarget(input, 12)).toEqual({ outlook: 'reachable' });
  });
});
