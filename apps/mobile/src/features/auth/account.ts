import { createApiClient, type ApiClient } from '@/api/client';
import type { ApiError } from '@/api/errors';
import { openDatabase, type Database } from '@/db/database';
import { deleteDatabaseFile, openSqlDriver } from '@/db/expo-driver';
import migrations from '@/db/migrations/migrations';
import type { Credentials } from '@/services/token-store';
import { startSyncEngine, type SyncEngine } from '@/sync/engine';

/** Everything that belongs to the signed-in user. Its API client only ever carries that user's token. */
export interface Account {
  user: Credentials['user'];
  database: Database;
  api: ApiClient;
  syncEngine: SyncEngine;
  getToken(): string;
}

function getDatabaseFileName(userId: string): string {
  return `aplomb-${userId}.db`;
}

export async function openAccount(
  credentials: Credentials,
  apiUrl: string,
  onUnauthorized: (account: Account, error: ApiError) => void,
): Promise<Account> {
  const getToken = () => credentials.token;
  const api = createApiClient({
    baseUrl: apiUrl,
    getToken,
    onUnauthorized: (error) => onUnauthorized(account, error),
  });
  const database = await openDatabase(
    await openSqlDriver(getDatabaseFileName(credentials.user.id)),
    migrations,
  );
  const account: Account = {
    user: credentials.user,
    database,
    api,
    syncEngine: await startSyncEngine(database, api),
    getToken,
  };
  return account;
}

export function closeAccount({ syncEngine, database }: Account): Promise<void> {
  syncEngine.stop();
  return database.close();
}

/** The account must be closed first. */
export function deleteAccountDatabase({ user }: Account): Promise<void> {
  return deleteDatabaseFile(getDatabaseFileName(user.id));
}
