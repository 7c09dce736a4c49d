import { Vector3 } from 'three';

/** Joint centres of the athlete's bind pose, in metres. Limbs are the left ones; +Y is up, +Z is forward. */
export const REST = {
  pelvis: new Vector3(0, 0.93, -0.008),
  clavicle: new Vector3(0.023, 1.41, 0.022),
  scapula: new Vector3(0.118, 1.424, 0.022),
  shoulder: new Vector3(0.209, 1.381, 0.018),
  elbow: new Vector3(0.379, 1.192, 0.016),
  wrist: new Vector3(0.514, 1.063, 0.208),
  hip: new Vector3(0.108, 0.93, -0.008),
  knee: new Vector3(0.146, 0.513, 0.027),
  ankle: new Vector3(0.198, 0.072, 0.015),
  toes: new Vector3(0.212, 0.027, 0.155),
  heel: new Vector3(0.198, 0.035, -0.011),
};

/** `share` is the bone's part of a bend of the whole chain. */
export interface ChainBone {
  name: string;
  pivot: Vector3;
  share: number;
}

export const SPINE_BONES: ChainBone[] = [
  { name: 'spine05', pivot: new Vector3(0, 0.936, 0.003), share: 0.14 },
  { name: 'spine04', pivot: new Vector3(0, 1.022, -0.029), share: 0.22 },
  { name: 'spine03', pivot: new Vector3(0, 1.082, -0.02), share: 0.22 },
  { name: 'spine02', pivot: new Vector3(0, 1.141, -0.029), share: 0.24 },
  { name: 'spine01', pivot: new Vector3(0, 1.277, -0.05), share: 0.18 },
];

export const NECK_BONES: ChainBone[] = [
  { name: 'neck01', pivot: new Vector3(0, 1.484, 0.012), share: 0.3 },
  { name: 'neck02', pivot: new Vector3(0, 1.509, 0.013), share: 0.25 },
  { name: 'neck03', pivot: new Vector3(0, 1.545, 0.025), share: 0.2 },
  { name: 'head', pivot: new Vector3(0, 1.581, 0.048), share: 0.25 },
];

/** `bendSign` is the sign of the rotation about the upper bone's X axis that flexes the joint. */
export interface LimbShape {
  upperLength: number;
  lowerLength: number;
  bendSign: 1 | -1;
}

export const ARM: LimbShape = {
  upperLength: REST.shoulder.distanceTo(REST.elbow),
  lowerLength: REST.elbow.distanceTo(REST.wrist),
  bendSign: -1,
};

export const LEG: LimbShape = {
  upperLength: REST.hip.distanceTo(REST.knee),
  lowerLength: REST.knee.distanceTo(REST.ankle),
  bendSign: 1,
};
