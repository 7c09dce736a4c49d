import { BoxGeometry, CapsuleGeometry, Matrix4, Quaternion, TorusGeometry, Vector3 } from 'three';
import type { BufferGeometry } from 'three';

import type { Body } from '../pose/body';
import { getLandmarkPosition } from '../pose/landmarks';
import { Y_AXIS, Z_AXIS, mirrorVector, rotateVector, toVector, type Point } from '../pose/rotation';
import type { LandmarkName } from '../pose/schema';
import { createUniformMaterial, type Color } from '../render/material';
import type { Surface } from '../render/surface';
import type { Shape } from './shapes';

const STEEL: Color = [0.15, 0.152, 0.16];
const BOX: Color = [0.07, 0.072, 0.076];
const WALL: Color = [0.034, 0.035, 0.037];
const RING: Color = [0.2, 0.2, 0.21];
const BAND: Color = [0.05, 0.42, 0.62];

const RING_RADIUS = 0.1;
// Light is computed per vertex, so flat faces need vertices this close together to receive shadows.
const BOX_CELL_SIZE = 0.035;
const WALL_CELL_SIZE = 0.12;
// Constant, because light is interpolated between frames in which a band has different lengths.
const TUBE_SEGMENT_COUNT = 20;

function createSurface(geometry: BufferGeometry, color: Color, castsShadow = true): Surface {
  const positions = Float32Array.from(geometry.attributes.position.array);
  return {
    positions,
    normals: Float32Array.from(geometry.attributes.normal.array),
    indices: Uint32Array.from(geometry.index?.array ?? []),
    material: createUniformMaterial(positions.length / 3, color),
    castsShadow,
  };
}

function createTubeGeometry(from: Vector3, to: Vector3, radius: number): BufferGeometry {
  const center = from.clone().lerp(to, 0.5);
  return new CapsuleGeometry(radius, from.distanceTo(to), 3, 10, TUBE_SEGMENT_COUNT)
    .applyQuaternion(new Quaternion().setFromUnitVectors(Y_AXIS, to.clone().sub(from).normalize()))
    .translate(center.x, center.y, center.z);
}

function createBoxGeometry(min: Vector3, max: Vector3, cellSize: number): BufferGeometry {
  const size = max.clone().sub(min);
  const cellCounts = size.clone().divideScalar(cellSize).ceil();
  const center = min.clone().lerp(max, 0.5);
  return new BoxGeometry(...size.toArray(), ...cellCounts.toArray()).translate(center.x, center.y, center.z);
}

function createRingSurfaces(body: Body, side: 'left' | 'right', anchor: Vector3): Surface[] {
  const { contact, hand } = body[side].arm;
  const toWorld = side === 'left' ? (vector: Vector3) => vector : mirrorVector;
  const grip = toWorld(contact);
  const up = anchor.clone().sub(grip).normalize();
  const normal = toWorld(rotateVector(Z_AXIS, hand)).cross(up).normalize();
  const placement = new Matrix4()
    .makeBasis(up.clone().cross(normal), up, normal)
    .setPosition(grip.clone().addScaledVector(up, RING_RADIUS));
  const strapStart = grip.clone().addScaledVector(up, 2 * RING_RADIUS);
  return [
    createSurface(new TorusGeometry(RING_RADIUS, 0.015, 10, 36).applyMatrix4(placement), RING),
    createSurface(createTubeGeometry(strapStart, anchor, 0.008), STEEL, false),
  ];
}

const getEndpoint = (body: Body, endpoint: Point | LandmarkName) =>
  typeof endpoint === 'string' ? getLandmarkPosition(body, endpoint) : toVector(endpoint);

export function createShapeSurfaces(shape: Shape, body: Body): Surface[] {
  switch (shape.type) {
    case 'tube':
      return [
        createSurface(createTubeGeometry(toVector(shape.from), toVector(shape.to), shape.radius), STEEL),
      ];
    case 'box':
      return [createSurface(createBoxGeometry(toVector(shape.min), toVector(shape.max), BOX_CELL_SIZE), BOX)];
    case 'wall':
      return [
        createSurface(
          createBoxGeometry(toVector(shape.min), toVector(shape.max), WALL_CELL_SIZE),
          WALL,
          false,
        ),
      ];
    case 'ring':
      return createRingSurfaces(body, shape.side, toVector(shape.anchor));
    case 'band': {
      const geometry = createTubeGeometry(getEndpoint(body, shape.from), getEndpoint(body, shape.to), 0.011);
      return [createSurface(geometry, BAND, false)];
    }
  }
}
