import { photos } from '@/db/schema/photos';
import { useLocalQuery } from '@/hooks/use-local-query';

import { countPhotos, readPendingPhotos } from './photo-rows';

export function usePhotoCount() {
  return useLocalQuery({ key: ['photoCount'], tables: [photos], read: countPhotos });
}

export function usePendingPhotos() {
  return useLocalQuery({ key: ['pendingPhotos'], tables: [photos], read: readPendingPhotos });
}
