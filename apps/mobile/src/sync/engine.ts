import { calculateRetryDelayMs } from '@aplomb/core';
import { getTableName } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import { countPendingRows } from '@/db/outbox';
import { outbox } from '@/db/schema/sync';
import { readSyncState, updateSyncState } from '@/db/sync-state';
import { createTaskQueue } from '@/db/task-queue';

import { exchangeRows, type PullProgress } from './exchange-rows';
import { CACHED_RESOURCES } from './server-data';

interface SyncStatus {
  isSyncing: boolean;
  /** Null until the first restore is complete. */
  lastSyncedAt: string | null;
  /** Why the last pass failed, or null when it succeeded. */
  error: unknown;
  progress: PullProgress | null;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Exchanges rows and refreshes every cached resource. Rejects when the pass fails. */
  syncNow(): Promise<void>;
  /** Like syncNow, for callers that leave failures to the status and the automatic retry. */
  requestSync(): void;
  /** Exchanges rows and refreshes the resources that a WebSocket event of eventType made stale. */
  handleEvent(eventType: string): void;
  stop(): void;
}

/** Runs one pass at a time: on request, after each local write, and with back-off after a failure. */
export async function startSyncEngine(database: Database, api: ApiClient): Promise<SyncEngine> {
  const { lastSyncedAt } = await readSyncState(database);
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    lastSyncedAt,
    error: null,
    progress: null,
  }));
  const staleResources = new Set(CACHED_RESOURCES);
  const enqueueTask = createTaskQueue();
  let queuedPass: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function refreshStaleResources(): Promise<void> {
    for (const resource of CACHED_RESOURCES) {
      // Removed before the request, so that an event that arrives during it marks the resource again.
      if (!staleResources.delete(resource)) continue;
      await resource.refresh(database, api).catch((error: unknown) => {
        staleResources.add(resource);
        throw error;
      });
    }
  }

  async function runPass(): Promise<void> {
    queuedPass = null;
    clearTimeout(retryTimer);
    if (isStopped) return;
    status.setState({ isSyncing: true });
    // A retry resumes after the pages that the failed pass stored.
    const storedCount = status.getState().progress?.pulledCount ?? 0;
    try {
      await exchangeRows(database, api, ({ pulledCount, remainingCount }) =>
        status.setState({ progress: { pulledCount: storedCount + pulledCount, remainingCount } }),
      );
      await refreshStaleResources();
      const syncedAt = new Date().toISOString();
      await updateSyncState(database, { lastSyncedAt: syncedAt });
      failureCount = 0;
      status.setState({ isSyncing: false, lastSyncedAt: syncedAt, error: null, progress: null });
    } catch (error) {
      failureCount += 1;
      if (!isStopped)
        retryTimer = setTimeout(requestPass, calculateRetryDelayMs(failureCount, Math.random()));
      status.setState({ isSyncing: false, error });
      throw error;
    }
  }

  /** Callers that arrive during a pass share the one pass that follows it. */
  function queuePass(): Promise<void> {
    queuedPass ??= enqueueTask(runPass);
    return queuedPass;
  }

  function requestPass(): void {
    queuePass().catch(() => undefined);
  }

  function syncNow(): Promise<void> {
    CACHED_RESOURCES.forEach((resource) => staleResources.add(resource));
    return queuePass();
  }

  async function pushPendingRows(): Promise<void> {
    // Counted after the running pass, which also writes to the outbox and may push these rows itself.
    const pendingCount = await enqueueTask(() => countPendingRows(database));
    if (pendingCount > 0) await queuePass();
  }

  const unsubscribe = database.subscribe((tableNames) => {
    if (tableNames.has(getTableName(outbox))) pushPendingRows().catch(() => undefined);
  });

  return {
    status,
    syncNow,
    requestSync: () => void syncNow().catch(() => undefined),
    handleEvent(eventType) {
      const resources = CACHED_RESOURCES.filter(({ eventTypes }) => eventTypes.includes(eventType));
      resources.forEach((resource) => staleResources.add(resource));
      requestPass();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
