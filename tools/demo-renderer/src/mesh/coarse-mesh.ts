/** The quad mesh from which a figure was subdivided once. */
export interface CoarseMesh {
  /** The fine vertex of each coarse vertex. */
  vertices: Uint32Array;
  /** Triangles over the coarse vertices. */
  indices: Uint32Array;
  fineIndices: Uint32Array;
  /** For each fine quad, the coarse vertex at its corner. */
  quadCorners: Uint32Array;
  /** For each fine vertex, how often it appears in `fineIndices`. */
  fineUseCounts: Float32Array;
}

/** With `n` coarse quads, fine quad `k * n + i` starts at corner `k` of coarse quad `i`. */
export function createCoarseMesh(fineIndices: Uint32Array, fineVertexCount: number): CoarseMesh {
  const quadCount = fineIndices.length / 24;
  const cornerVertices = Uint32Array.from({ length: quadCount * 4 }, (_, quad) => fineIndices[quad * 6]);
  const vertices = Uint32Array.from(new Set(cornerVertices)).sort();
  const coarseIndices = new Uint32Array(fineVertexCount);
  vertices.forEach((vertex, index) => (coarseIndices[vertex] = index));
  const quadCorners = cornerVertices.map((vertex) => coarseIndices[vertex]);
  const triangleCorners = [0, 1, 2, 0, 2, 3];
  const indices = Uint32Array.from(
    { length: quadCount * 6 },
    (_, index) => quadCorners[triangleCorners[index % 6] * quadCount + Math.floor(index / 6)],
  );
  const fineUseCounts = new Float32Array(fineVertexCount);
  for (const vertex of fineIndices) fineUseCounts[vertex]++;
  return { vertices, indices, fineIndices, quadCorners, fineUseCounts };
}

export function selectCoarseVectors(
  { vertices }: Pick<CoarseMesh, 'vertices'>,
  fineVectors: Float32Array,
): Float32Array {
  const vectors = new Float32Array(vertices.length * 3);
  for (let index = 0; index < vertices.length; index++) {
    for (let axis = 0; axis < 3; axis++) vectors[index * 3 + axis] = fineVectors[vertices[index] * 3 + axis];
  }
  return vectors;
}

/** Gives each fine vertex the mean value of the coarse vertices around it. */
export function refineValues(mesh: CoarseMesh, coarseValues: Float32Array): Float32Array {
  const { fineIndices, quadCorners, fineUseCounts } = mesh;
  const values = new Float32Array(fineUseCounts.length);
  for (let quad = 0; quad < quadCorners.length; quad++) {
    const value = coarseValues[quadCorners[quad]];
    for (let index = quad * 6; index < quad * 6 + 6; index++) values[fineIndices[index]] += value;
  }
  for (let vertex = 0; vertex < values.length; vertex++) values[vertex] /= fineUseCounts[vertex];
  return values;
}
