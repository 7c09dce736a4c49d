import { useLocalMutation } from '@/hooks/use-local-mutation';

import { queuePhoto } from './photo-queue';
import { usePhotoContext } from './use-photo-context';

/** Takes the URI of a converted JPEG and resolves with its photo id. Works offline. */
export function useQueuePhoto() {
  const context = usePhotoContext();
  return useLocalMutation((_database, sourceUri: string) => queuePhoto(context, sourceUri));
}
