import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { discardDayOnePhoto, replaceDayOnePhoto } from './photo-rows';
import { isRejection } from './photo-status';
import { uploadPhoto } from './transfers';
import { usePhotoContext } from './use-photo-context';

/** A picked photo. It keeps its id across retries, which makes them idempotent. */
export interface PhotoDraft {
  id: string;
  takenAt: string;
  fileUri: string;
}

/**
 * Uploads draft while the user waits, and resolves with what the server read. A readable draft becomes the day-one
 * photo; a rejected one only through keepPhoto. On unmount, an upload that did not become the day-one photo is deleted.
 */
export function useDayOneUpload(draft: PhotoDraft) {
  const context = usePhotoContext();
  const { account, photoStore } = context;
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const isKeptRef = useRef(false);

  const discardUpload = useEffectEvent(() => {
    if (!controllerRef.current || isKeptRef.current) return;
    controllerRef.current.abort();
    // It rejects only when the database closes at sign-out.
    discardDayOnePhoto(account.database, draft).catch(() => undefined);
  });
  useEffect(() => () => discardUpload(), []);

  function keepPhoto(): Promise<void> {
    isKeptRef.current = true;
    return replaceDayOnePhoto(account.database, draft);
  }

  const mutation = useMutation({
    networkMode: 'always',
    async mutationFn() {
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
      if (!isRejection(status)) await keepPhoto();
      return status;
    },
  });

  function cancelUpload(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { ...mutation, progress, cancelUpload, keepPhoto };
}
