import { useQueryClient } from '@tanstack/react-query';

import { useLocalMutation } from '@/hooks/use-local-mutation';

import { deleteAllPhotos } from './photo-queue';
import { usePhotoContext } from './use-photo-context';
import { PHOTO_URI_QUERY_KEY } from './use-photo-uri';

/** Fails with ApiError, and deletes nothing, when the server cannot be reached. */
export function useDeletePhotos() {
  const context = usePhotoContext();
  const queryClient = useQueryClient();
  return useLocalMutation(async () => {
    await deleteAllPhotos(context);
    queryClient.removeQueries({ queryKey: PHOTO_URI_QUERY_KEY });
  });
}
