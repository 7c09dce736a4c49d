import type { SqlDriver } from './sql-driver';

/** The shape of drizzle-kit's migrations.js: the SQL text of journal entry 3 is under the key `m0003`. */
export interface MigrationBundle {
  migrations: Record<string, string>;
}

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** Applies each missing migration in its own transaction. PRAGMA user_version counts the applied ones. */
export async function applyMigrations(driver: SqlDriver, { migrations }: MigrationBundle): Promise<void> {
  const [versionRow] = await driver.execute('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);

  for (const [index, script] of Object.values(migrations).entries()) {
    if (index < appliedCount) continue;
    await driver.execute('BEGIN', []);
    try {
      for (const statement of script.split(STATEMENT_SEPARATOR)) await driver.execute(statement, []);
      await driver.execute(`PRAGMA user_version = ${index + 1}`, []);
      await driver.execute('COMMIT', []);
    } catch (error) {
      await driver.execute('ROLLBACK', []);
      throw error;
    }
  }
}
