import { toLocalDate, type LocalDate } from '@aplomb/core';
import { asc, isNotNull } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { readRows } from '@/db/reads';
import { checkIns } from '@/db/schema/progress';
import { readPhotos } from '@/features/photos/photo-rows';
import { readCurrentProjection } from '@/features/projection/current-projection';

export interface ProgressPhoto {
  id: string;
  date: LocalDate;
  weightKg: number;
}

/** The day-one photo and the check-in photos, oldest first, each with the weight at its date. */
export async function readProgressPhotos(database: Queryable): Promise<ProgressPhoto[]> {
  const [photos, projection, photoCheckIns] = await Promise.all([
    readPhotos(database),
    readCurrentProjection(database),
    readRows(database, checkIns, { where: isNotNull(checkIns.photoId), orderBy: [asc(checkIns.date)] }),
  ]);
  const checkInsByPhotoId = new Map(photoCheckIns.map((checkIn) => [checkIn.photoId, checkIn]));
  return photos
    .flatMap(({ id, takenAt }) => {
      const checkIn = checkInsByPhotoId.get(id);
      if (checkIn) return [{ id, date: checkIn.date, weightKg: checkIn.weightKg }];
      if (id !== projection?.dayOnePhoto?.id) return [];
      return [{ id, date: toLocalDate(new Date(takenAt)), weightKg: projection.dayOnePhoto.weightKg }];
    })
    .sort((first, second) => first.date.localeCompare(second.date));
}
