export { assessTarget, type TargetAssessment } from './assess-target';
export { calculateLeanMass, estimateBodyFat } from './body-fat';
export { calculateProjection } from './formula';
export type { HorizonRanges, ProjectionEstimate, ProjectionInput } from './types';
export { parseProjectionEstimate } from './validation';
