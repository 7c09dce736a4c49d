import * as v from 'valibot';

import { INFLUENCE_COUNT, createAthleteMaterial, type Athlete, type WorkedMuscles } from '../mesh/athlete';
import { selectCoarseVectors } from '../mesh/coarse-mesh';
import { getBoneTransforms } from '../mesh/rig';
import { skinPositions } from '../mesh/skinning';
import { poseBody, type FramePose } from '../pose/body';
import { checkPose, type Violation } from '../pose/pose-checks';
import type { Point } from '../pose/rotation';
import { solvePose } from '../pose/solver';
import { createShapeSurfaces } from '../props/geometry';
import { shapeSchema, type Shape } from '../props/shapes';
import { computeNormals, type Surface } from '../render/surface';
import { checkCollisions } from './collision-checks';
import type { Demo } from './demo';

export interface StagedFrame {
  /** The figure, then the props. */
  surfaces: Surface[];
  /** The positions that the camera must keep in frame. */
  subject: Float32Array[];
  violations: Violation[];
}

const isHandBone = (name: string) => /^(wrist|finger)/.test(name);
const followsBody = (shape: Shape) => shape.type === 'ring' || shape.type === 'band';

const getCornersDownToFloor = (min: Point, max: Point) =>
  Float32Array.from(
    [min[0], max[0]].flatMap((x) => [min[2], max[2]].flatMap((z) => [x, 0, z, x, max[1], z])),
  );

/** Solves, skins and checks each pose, and places the props around it. */
export function stageFrames(
  athlete: Athlete,
  muscles: WorkedMuscles,
  demo: Demo,
  poses: FramePose[],
): StagedFrame[] {
  const shapes = v.parse(v.array(shapeSchema), demo.props ?? []);
  const { indices, coarseMesh, bones, boneIndices } = athlete;
  const material = createAthleteMaterial(athlete, muscles, demo.workingSide);
  const meshWithoutHands = {
    vertices: coarseMesh.vertices.filter(
      (vertex) => !isHandBone(bones[boneIndices[vertex * INFLUENCE_COUNT]].name),
    ),
  };
  const fixedSurfaces = new Map<Shape, Surface[]>();

  return poses.map(solvePose).map((pose) => {
    const body = poseBody(pose);
    const positions = skinPositions(athlete, getBoneTransforms(body, bones));
    const normals = computeNormals(positions, indices);
    const coarsePositions = selectCoarseVectors(coarseMesh, positions);
    const surfaces: Surface[] = [{ positions, normals, indices, material, coarseMesh, castsShadow: true }];
    const subject = [coarsePositions];
    for (const shape of shapes) {
      const shapeSurfaces = fixedSurfaces.get(shape) ?? createShapeSurfaces(shape, body);
      if (!followsBody(shape)) fixedSurfaces.set(shape, shapeSurfaces);
      if (followsBody(shape)) subject.push(shapeSurfaces[0].positions);
      if (shape.type === 'box') subject.push(getCornersDownToFloor(shape.min, shape.max));
      surfaces.push(...shapeSurfaces);
    }
    const collisions = checkCollisions(
      coarsePositions,
      selectCoarseVectors(meshWithoutHands, positions),
      shapes,
    );
    return { surfaces, subject, violations: [...checkPose(pose, body), ...collisions] };
  });
}
