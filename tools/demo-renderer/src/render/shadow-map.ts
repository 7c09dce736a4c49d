import { Vector3 } from 'three';

const TEXEL_SIZE = 0.012;
const DEPTH_BIAS = 0.004;
const EMPTY_DEPTH = -1e9;

export interface Occluder {
  positions: Float32Array;
  indices: Uint32Array;
}

/** An orthographic depth map of the occluders, seen from a distant light in `direction`. */
export class ShadowMap {
  private readonly uAxis: Vector3;
  private readonly vAxis: Vector3;
  private readonly minU: number;
  private readonly minV: number;
  private readonly width: number;
  private readonly height: number;
  private readonly depths: Float32Array;

  constructor(
    private readonly direction: Vector3,
    occluders: Occluder[],
  ) {
    this.uAxis = new Vector3(0.8, 0.01, 0.6).cross(direction).setLength(1 / TEXEL_SIZE);
    this.vAxis = direction.clone().cross(this.uAxis);
    const projections = occluders.map(({ positions }) => this.projectPositions(positions));
    const [minU, maxU] = getRange(projections, 0);
    const [minV, maxV] = getRange(projections, 1);
    // The origin snaps to whole texels so that a part that stays still keeps exactly the same shadow.
    this.minU = Math.floor(minU) - 1;
    this.minV = Math.floor(minV) - 1;
    this.width = Math.ceil(maxU) - this.minU + 2;
    this.height = Math.ceil(maxV) - this.minV + 2;
    this.depths = new Float32Array(this.width * this.height).fill(EMPTY_DEPTH);
    occluders.forEach(({ indices }, index) => this.drawTriangles(projections[index], indices));
  }

  /** The lit fraction of a point, from 0 to 1, filtered bilinearly. */
  getVisibility(x: number, y: number, z: number): number {
    const { uAxis, vAxis, direction, width, depths } = this;
    const u = x * uAxis.x + y * uAxis.y + z * uAxis.z - this.minU;
    const v = x * vAxis.x + y * vAxis.y + z * vAxis.z - this.minV;
    if (u < 0 || v < 0 || u >= width - 1 || v >= this.height - 1) return 1;
    const depth = x * direction.x + y * direction.y + z * direction.z + DEPTH_BIAS;
    const column = Math.floor(u);
    const row = Math.floor(v);
    const texel = row * width + column;
    const right = u - column;
    const lower = (depth >= depths[texel] ? 1 - right : 0) + (depth >= depths[texel + 1] ? right : 0);
    const upper =
      (depth >= depths[texel + width] ? 1 - right : 0) + (depth >= depths[texel + width + 1] ? right : 0);
    return lower + (upper - lower) * (v - row);
  }

  private projectPositions(positions: Float32Array): Float32Array {
    const { uAxis, vAxis, direction } = this;
    const projected = new Float32Array(positions.length);
    for (let offset = 0; offset < positions.length; offset += 3) {
      const x = positions[offset];
      const y = positions[offset + 1];
      const z = positions[offset + 2];
      projected[offset] = x * uAxis.x + y * uAxis.y + z * uAxis.z;
      projected[offset + 1] = x * vAxis.x + y * vAxis.y + z * vAxis.z;
      projected[offset + 2] = x * direction.x + y * direction.y + z * direction.z;
    }
    return projected;
  }

  private drawTriangles(projected: Float32Array, indices: Uint32Array): void {
    const { minU, minV, width, depths } = this;
    for (let index = 0; index < indices.length; index += 3) {
      const a = indices[index] * 3;
      const b = indices[index + 1] * 3;
      const c = indices[index + 2] * 3;
      const aU = projected[a] - minU;
      const aV = projected[a + 1] - minV;
      const abU = projected[b] - projected[a];
      const abV = projected[b + 1] - projected[a + 1];
      const acU = projected[c] - projected[a];
      const acV = projected[c + 1] - projected[a + 1];
      const area = abU * acV - abV * acU;
      if (area <= 0) continue;
      const firstColumn = Math.ceil(aU + Math.min(0, abU, acU));
      const lastColumn = aU + Math.max(0, abU, acU);
      if (firstColumn > lastColumn) continue;
      const lastRow = aV + Math.max(0, abV, acV);
      for (let row = Math.ceil(aV + Math.min(0, abV, acV)); row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          const weightB = (column - aU) * acV - (row - aV) * acU;
          const weightC = (row - aV) * abU - (column - aU) * abV;
          if (weightB < 0 || weightC < 0 || weightB + weightC > area) continue;
          const weightA = area - weightB - weightC;
          const depth =
            (weightA * projected[a + 2] + weightB * projected[b + 2] + weightC * projected[c + 2]) / area;
          if (depth > depths[row * width + column]) depths[row * width + column] = depth;
        }
      }
    }
  }
}

function getRange(projections: Float32Array[], axis: number): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (const projected of projections) {
    for (let offset = axis; offset < projected.length; offset += 3) {
      if (projected[offset] < min) min = projected[offset];
      if (projected[offset] > max) max = projected[offset];
    }
  }
  return [min, max];
}
