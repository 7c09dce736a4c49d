import fc from 'fast-check';
import { Vector3 } from 'three';
import { describe, expect, it } from 'vitest';

import type { LimbShape } from './anatomy';
import { getFlexion, getReach, reachTarget } from './limb';

const SHAPE: LimbShape = { upperLength: 0.3, lowerLength: 0.4, bendSign: 1 };
const ORIGIN = new Vector3();
const FORWARD = new Vector3(0, 0, 1);

describe('getReach and getFlexion', () => {
  it('gives the hypotenuse for a right angle', () => {
    expect(getReach(SHAPE, 90)).toBeCloseTo(0.5);
  });

  it('gives a right angle for the hypotenuse', () => {
    expect(getFlexion(SHAPE, 0.5)).toBeCloseTo(90);
  });
});

describe('reachTarget', () => {
  it('puts the end on any target in reach', () => {
    const coordinate = fc.double({ min: -0.35, max: 0.35, noNaN: true });
    const height = fc.double({ min: -0.45, max: -0.15, noNaN: true });

    fc.assert(
      fc.property(coordinate, height, coordinate, (x, y, z) => {
        const target = new Vector3(x, y, z);
        expect(reachTarget(SHAPE, ORIGIN, target, FORWARD).end.distanceTo(target)).toBeLessThan(1e-6);
      }),
      { seed: 1 },
    );
  });

  it.each([1, -1] as const)('points the joint towards the pole when bendSign is %i', (bendSign) => {
    const { joint } = reachTarget({ ...SHAPE, bendSign }, ORIGIN, new Vector3(0, -0.5, 0), FORWARD);

    expect(joint.distanceTo(new Vector3(0, -0.18, 0.24))).toBeLessThan(1e-6);
  });

  it('straightens towards a target out of reach', () => {
    const { end } = reachTarget(SHAPE, ORIGIN, new Vector3(2, 0, 0), FORWARD);

    expect(end.distanceTo(new Vector3(0.7, 0, 0))).toBeLessThan(1e-6);
  });
});
