import type { Queryable } from './database';
import { syncState } from './schema/sync';

type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

export async function readSyncState(database: Queryable): Promise<SyncState> {
  const [row] = await database.select().from(syncState);
  return row ?? { cursor: 0, lastSyncedAt: null };
}

export async function updateSyncState(database: Queryable, patch: Partial<SyncState>): Promise<void> {
  await database
    .insert(syncState)
    .values({ id: 1, ...patch })
    .onConflictDoUpdate({ target: syncState.id, set: patch });
}
