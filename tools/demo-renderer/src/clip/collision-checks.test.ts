import { describe, expect, it } from 'vitest';

import { createBar, createBench } from '../props/props';
import { checkCollisions } from './collision-checks';

const NO_POSITIONS = new Float32Array();

describe('checkCollisions', () => {
  it('reports how deep and where the skin is under the floor', () => {
    const skin = Float32Array.of(0.1, -0.05, 0.3);

    expect(checkCollisions(skin, skin, [])).toMatchObject([
      { message: '50 mm into the floor at [0.10, -0.05, 0.30]' },
    ]);
  });

  it('accepts skin that rests on a bench', () => {
    const skin = Float32Array.of(0, 0.44, 0);

    expect(checkCollisions(skin, skin, createBench(0.45, -0.2, 0.2))).toEqual([]);
  });

  it('reports skin inside a bench', () => {
    const skin = Float32Array.of(0, 0.425, 0);

    expect(checkCollisions(skin, skin, createBench(0.45, -0.2, 0.2))).toMatchObject([{ check: 'box' }]);
  });

  it('reports skin inside a bar', () => {
    const skin = Float32Array.of(0, 2, 0);

    expect(checkCollisions(skin, skin, createBar(2))).toMatchObject([{ check: 'tube' }]);
  });

  it('lets a hand close around a bar', () => {
    expect(checkCollisions(Float32Array.of(0, 2, 0), NO_POSITIONS, createBar(2))).toEqual([]);
  });
});
