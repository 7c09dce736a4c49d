import { toLocalDate, type LocalDate } from '@aplomb/core';
import { and, asc, desc, eq, exists, ne } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { readRows } from '@/db/reads';
import { photos } from '@/db/schema/photos';
import { checkIns } from '@/db/schema/progress';
import { readDayOnePhoto } from '@/features/photos/photo-rows';
import { readCurrentProjection } from '@/features/projection/current-projection';

export interface ProgressPhoto {
  id: string;
  date: LocalDate;
  weightKg: number;
}

export type PhotoOrder = 'oldestFirst' | 'newestFirst';

async function readDayOnePhotos(database: Queryable): Promise<ProgressPhoto[]> {
  const [photo, projection] = await Promise.all([readDayOnePhoto(database), readCurrentProjection(database)]);
  if (!photo || !projection?.dayOnePhoto) return [];
  return [{ ...projection.dayOnePhoto, date: toLocalDate(new Date(photo.takenAt)) }];
}

/** The first limit photos in order, among the day-one photo and the check-in photos, each with the weight at its date. */
export async function readProgressPhotos(
  database: Queryable,
  order: PhotoOrder,
  limit: number,
): Promise<ProgressPhoto[]> {
  const isOldestFirst = order === 'oldestFirst';
  const storedPhoto = database
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.id, checkIns.photoId), ne(photos.state, 'deleted')));
  const photoCheckIns = await readRows(database, checkIns, {
    where: exists(storedPhoto),
    orderBy: [isOldestFirst ? asc(checkIns.date) : desc(checkIns.date)],
    limit,
  });
  const checkInPhotos = photoCheckIns.flatMap(({ photoId, date, weightKg }) =>
    photoId ? [{ id: photoId, date, weightKg }] : [],
  );
  const sortedPhotos = [...(await readDayOnePhotos(database)), ...checkInPhotos].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
  return (isOldestFirst ? sortedPhotos : sortedPhotos.reverse()).slice(0, limit);
}
