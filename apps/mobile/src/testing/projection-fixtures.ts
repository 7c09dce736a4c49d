import { calculateProjection, type ProjectionInput } from '@aplomb/core';
import { randomUUID } from 'node:crypto';

export interface ProjectionRequestBody extends ProjectionInput {
  months: number;
  photoId: string | null;
}

/** What the app reads of the server's answer to POST /projection. */
export function createProjectionResponse({ months, photoId, ...input }: ProjectionRequestBody) {
  return {
    ...calculateProjection(input),
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    months,
    input,
    basedOnPhotoId: photoId,
    photoStatus: photoId ? 'analyzed' : 'none',
  };
}
