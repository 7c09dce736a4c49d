import * as v from 'valibot';

const createAngle = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const createOptionalAngle = (min: number, max: number, fallback = 0) =>
  v.optional(createAngle(min, max), fallback);

const metres = v.pipe(v.number(), v.finite());
export const pointSchema = v.strictTuple([metres, metres, metres]);
const flexion = createAngle(0, 160);
const swing = createAngle(-360, 540);

const freeLimbEntries = {
  spread: createOptionalAngle(-60, 180),
  rotation: createOptionalAngle(-360, 360),
  flexion: v.optional(flexion, 4),
};

const freeArmEntries = {
  ...freeLimbEntries,
  pronation: createOptionalAngle(-100, 110),
  wrist: createOptionalAngle(-90, 95),
  curl: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(1.5)), 0.3),
};

const freeLegEntries = { ...freeLimbEntries, ankle: createOptionalAngle(-45, 75, 30) };

const pinnedLimbEntries = {
  at: pointSchema,
  flexion: v.optional(flexion),
  lift: v.optional(metres, 0),
};

const pinnedArmSchema = v.strictObject({
  ...pinnedLimbEntries,
  grip: v.optional(v.picklist(['flat', 'bar']), 'flat'),
  space: v.optional(v.picklist(['world', 'pelvis', 'chest']), 'world'),
  elbow: v.optional(pointSchema, [0.6, -1, -0.5]),
  fingers: v.optional(pointSchema, [0.1, 0, 1]),
  palm: v.optional(pointSchema, [0, -1, 0]),
  thumb: v.optional(pointSchema, [-1, 0, 0]),
  wrist: createOptionalAngle(-60, 60),
});

const pinnedLegSchema = v.strictObject({
  ...pinnedLimbEntries,
  on: v.optional(v.picklist(['ball', 'heel', 'instep']), 'ball'),
  pitch: createOptionalAngle(-180, 270),
  yaw: createOptionalAngle(-100, 100),
  hip: v.optional(createAngle(-40, 150)),
  kneeOut: createOptionalAngle(-60, 90),
});

const raisedArmSchema = v.strictObject({ ...freeArmEntries, raise: swing });
const aimedArmSchema = v.strictObject({ ...freeArmEntries, aim: swing });
const raisedLegSchema = v.strictObject({ ...freeLegEntries, raise: swing });
const aimedLegSchema = v.strictObject({ ...freeLegEntries, aim: swing });

const hasKey = (input: unknown, key: string) => typeof input === 'object' && input !== null && key in input;

// Unlike a union, choosing the schema by key reports the field that is wrong.
const armSchema = v.optional(
  v.lazy((arm) =>
    hasKey(arm, 'at') ? pinnedArmSchema : hasKey(arm, 'aim') ? aimedArmSchema : raisedArmSchema,
  ),
  { aim: 0, spread: 9, flexion: 14 },
);
const legSchema = v.lazy((leg) =>
  hasKey(leg, 'at') ? pinnedLegSchema : hasKey(leg, 'aim') ? aimedLegSchema : raisedLegSchema,
);

export const LANDMARK_NAMES = [
  'centerOfMass',
  'pelvis',
  'seat',
  'belly',

  'upperBack',
  'shoulders',
  'leftElbow',
  'rightElbow',
  'leftHand',
  'rightHand',
  'leftKnee',
  'rightKnee',
  'leftFoot',
  'rightFoot',
] as const;

export const landmarkSchema = v.picklist(LANDMARK_NAMES);

const anchorSchema = v.strictObject({ x: v.optional(metres), y: v.optional(metres), z: v.optional(metres) });

export const poseSchema = v.strictObject({
  near: v.optional(pointSchema, [0, 0.9, 0]),
  pitch: createOptionalAngle(-360, 360),

  turn: createOptionalAngle(-180, 180),
  spine: createOptionalAngle(-70, 85),
  sideBend: createOptionalAngle(-45, 45),
  twist: createOptionalAngle(-80, 80),
  neck: createOptionalAngle(-60, 55),
  neckTurn: createOptionalAngle(-75, 75),
  shrug: createOptionalAngle(-25, 25),
  protraction: createOptionalAngle(-25, 25),
  solve: v.optional(v.array(v.picklist(['pitch', 'spine'])), []),
  anchors: v.optional(v.record(landmarkSchema, v.optional(anchorSchema)), {}),
  leftArm: armSchema,
  rightArm: armSchema,
  leftLeg: legSchema,
  rightLeg: legSchema,
});

export type Pose = v.InferOutput<typeof poseSchema>;
export type Arm = Pose['leftArm'];
export type Leg = Pose['leftLeg'];
export type PinnedArm = v.InferOutput<typeof pinnedArmSchema>;
export type PinnedLeg = v.InferOutput<typeof pinnedLegSchema>;
export type FreeArm = Exclude<Arm, PinnedArm>;
export type FreeLeg = Exclude<Leg, PinnedLeg>;
export type LandmarkName = v.InferOutput<typeof landmarkSchema>;

type LimbKey = 'leftArm' | 'rightArm' | 'leftLeg' | 'rightLeg';
export type TrunkPose = Omit<Pose, LimbKey>;

type FreeLayer<Schema extends v.GenericSchema> = Partial<v.InferInput<Schema>> & { aim?: number };
export type ArmLayer = Partial<v.InferInput<typeof pinnedArmSchema>> & FreeLayer<typeof raisedArmSchema>;
export type LegLayer = Partial<v.InferInput<typeof pinnedLegSchema>> & FreeLayer<typeof raisedLegSchema>;

/** Part of a pose. `arms` and `legs` set both sides. Every limb is written as if it were the left one. */
export interface PoseLayer extends Omit<v.InferInput<typeof poseSchema>, LimbKey> {
  arms?: ArmLayer;
  leftArm?: ArmLayer;
  rightArm?: ArmLayer;
  legs?: LegLayer;
  leftLeg?: LegLayer;
  rightLeg?: LegLayer;
}
