import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { processPendingPhotos } from './photo-queue';
import { usePhotoContext } from './use-photo-context';
import { usePendingPhotos } from './use-photos';

/** Works through pending uploads and deletions when one is added, and again after each successful sync. */
export function usePhotoMaintenance(): void {
  const context = usePhotoContext();
  const lastSyncedAt = useStore(context.account.syncEngine.status, (status) => status.lastSyncedAt);
  const { data: pendingPhotos } = usePendingPhotos();
  // It rejects only when the database closes at sign-out, and the photos stay pending.
  const startProcessing = useEffectEvent(() => processPendingPhotos(context).catch(() => undefined));

  useEffect(() => {
    if (pendingPhotos?.length) void startProcessing();
  }, [pendingPhotos, lastSyncedAt]);
}
