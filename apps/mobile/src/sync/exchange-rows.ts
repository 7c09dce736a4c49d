import { getResponseData, type ApiClient } from '@/api/client';
import type { Queryable } from '@/db/database';
import { countPendingRows } from '@/db/outbox';
import { readSyncState, updateSyncState } from '@/db/sync-state';

import { applyChanges } from './pull';
import { prepareBatch, settleBatch } from './push';

export interface PullProgress {
  pulledCount: number;
  remainingCount: number;
}

/**
 * Pushes the outbox and pulls the server's changes, page by page, until both are exhausted. Each response is
 * stored in one transaction with its cursor, so an interrupted exchange resumes without loss.
 */
export async function exchangeRows(
  database: Queryable,
  api: ApiClient,
  onProgress?: (progress: PullProgress) => void,
): Promise<void> {
  let pulledCount = 0;
  let hasMore = true;
  while (hasMore) {
    const { cursor } = await readSyncState(database);
    const changes = await prepareBatch(database);
    const response = await getResponseData(api.POST('/sync', { body: { cursor, changes } }));
    await database.transaction(async (transaction) => {
      await settleBatch(transaction, changes, response.rejectedRows);
      await applyChanges(transaction, response.changes, changes);
      await updateSyncState(transaction, { cursor: response.cursor });
    });
    pulledCount += response.changes.length;
    onProgress?.({ pulledCount, remainingCount: response.remainingCount });
    hasMore = response.hasMore || (await countPendingRows(database)) > 0;
  }
}
