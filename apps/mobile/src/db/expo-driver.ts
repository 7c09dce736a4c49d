import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './sql-driver';

export async function openSqlDriver(fileName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName);
  return {
    async execute(sql, params) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement throws again, which would replace the original SQL error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => connection.closeAsync(),
  };
}

export function deleteDatabaseFile(fileName: string): Promise<void> {
  return deleteDatabaseAsync(fileName);
}
