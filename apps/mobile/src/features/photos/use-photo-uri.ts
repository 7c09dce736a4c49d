import { useQuery } from '@tanstack/react-query';

import { loadPhotoUri } from './transfers';
import { usePhotoContext } from './use-photo-context';

export const PHOTO_URI_QUERY_KEY = ['photoUri'];

export function usePhotoUri(photoId: string) {
  const context = usePhotoContext();
  return useQuery({
    queryKey: [...PHOTO_URI_QUERY_KEY, context.account.user.id, photoId],
    queryFn: () => loadPhotoUri(context, photoId),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    retry: false,
  });
}
