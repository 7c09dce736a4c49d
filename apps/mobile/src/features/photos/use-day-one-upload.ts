import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { replaceDayOnePhoto } from './photo-rows';
import { uploadPhoto } from './transfers';
import { usePhotoContext } from './use-photo-context';

/** A picked photo. It keeps its id across retries, which makes them idempotent. */
export interface PhotoDraft {
  id: string;
  takenAt: string;
  fileUri: string;
}

/** Uploads a draft while the user waits, and makes it the day-one photo. Resolves with what the server read. */
export function useDayOneUpload() {
  const context = usePhotoContext();
  const { account, photoStore } = context;
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    networkMode: 'always',
    async mutationFn(draft: PhotoDraft) {
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress(0);
      const status = await uploadPhoto(context, {
        ...draft,
        kind: 'dayOne',
        signal: controller.signal,
        onProgress: setProgress,
      });
      await photoStore.save({ userId: account.user.id, photoId: draft.id }, draft.fileUri);
      await replaceDayOnePhoto(account.database, draft);
      return status;
    },
  });

  function cancelUpload(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { ...mutation, progress, cancelUpload };
}
