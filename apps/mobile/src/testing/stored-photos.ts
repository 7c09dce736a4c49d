import { asc, ne } from 'drizzle-orm';

import type { Queryable } from '@/db/database';
import { photos, type Photo } from '@/db/schema/photos';

/** Oldest first, queued photos included. */
export function readPhotos(database: Queryable): Promise<Photo[]> {
  return database.select().from(photos).where(ne(photos.state, 'deleted')).orderBy(asc(photos.takenAt));
}
