import * as v from 'valibot';

import { landmarkSchema, pointSchema } from '../pose/schema';

const endpointSchema = v.union([pointSchema, landmarkSchema]);

/** The primitives that props are built from. */
export const shapeSchema = v.variant('type', [
  v.strictObject({
    type: v.literal('tube'),
    from: pointSchema,
    to: pointSchema,
    radius: v.pipe(v.number(), v.gtValue(0)),
  }),
  // The camera keeps a box whole in frame, and crops a wall.
  v.strictObject({ type: v.picklist(['box', 'wall']), min: pointSchema, max: pointSchema }),
  // A gymnastic ring that follows a hand and hangs by its strap from `anchor`.
  v.strictObject({ type: v.literal('ring'), side: v.picklist(['left', 'right']), anchor: pointSchema }),
  // An elastic band whose ends are fixed points or follow the body.
  v.strictObject({ type: v.literal('band'), from: endpointSchema, to: endpointSchema }),
]);

export type Shape = v.InferOutput<typeof shapeSchema>;
