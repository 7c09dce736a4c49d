import * as v from 'valibot';

const REJECTIONS = [
  'no_person',
  'cropped',
  'too_far',
  'turned',
  'not_standing',
  'arms_touching',
  'implausible',
] as const;

export const photoStatusSchema = v.picklist(['none', 'analyzed', ...REJECTIONS]);

export type PhotoStatus = v.InferOutput<typeof photoStatusSchema>;
/** Why the server could not read a photo. */
type PhotoRejection = (typeof REJECTIONS)[number];

export function isRejection(status: PhotoStatus): status is PhotoRejection {
  return status !== 'none' && status !== 'analyzed';
}
