import { photos } from '@/db/schema/photos';
import { useLocalQuery } from '@/hooks/use-local-query';

import { readPhotos } from './photo-rows';

/** Oldest first, queued photos included. */
export function usePhotos() {
  return useLocalQuery({ key: ['photos'], tables: [photos], read: readPhotos });
}
