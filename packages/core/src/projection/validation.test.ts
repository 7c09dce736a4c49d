import { describe, expect, it } from 'vitest';

import { calculateProjection } from './formula';
import { createInput } from './test-inputs';
import { parseProjectionEstimate } from './validation';

const input = createInput();
const estimate = calculateProjection(input);

function changeFirstHorizon(overrides) {
  const [firstHorizon, ...otherHorizons] = estimate.horizons;
  return { ...estimate, horizons: [{ ...firstHorizon, ...overrides }, ...otherHorizons] };
}

describe('parseProjectionEstimate', () => {
  it('returns the ranges of a valid response without its other fields', () => {
    expect(parseProjectionEstimate({ ...estimate, id: 'a' }, input)).toEqual(estimate);
  });

  it.each([
    ['text instead of an object', '<html>'],
    ['a missing horizon', { ...estimate, horizons: estimate.horizons.slice(1) }],
    ['horizons out of order', { ...estimate, horizons: [...estimate.horizons].reverse() }],
    ['a number sent as text', changeFirstHorizon({ weightKgLow: '76' })],
    ['a low end above the high end', changeFirstHorizon({ weightKgLow: 78, weightKgHigh: 76 })],
    ['a loss over 0.75% a week', changeFirstHorizon({ weightKgLow: 72 })],
    ['a gain over 0.25% a week', changeFirstHorizon({ weightKgHigh: 83 })],
    ['body fat under 8% for a man', changeFirstHorizon({ bodyFatLow: 7 })],
    ['lean mass that contradicts weight and body fat', changeFirstHorizon({ leanMassKgHigh: 70 })],
    ['a starting range wider than ±3 points', { ...estimate, startBodyFatHigh: 30 }],
  ])('rejects %s', (_, output) => {
    expect(parseProjectionEstimate(output, input)).toBeNull();
  });
});
