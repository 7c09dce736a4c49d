import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { applyMigrations, type MigrationBundle } from './migrate';
import type { SqlDriver } from './sql-driver';
import { createTaskQueue } from './task-queue';

/** A Database or one of its transactions. */
export type Queryable = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

type ChangeListener = (tableNames: ReadonlySet<string>) => void;

export interface Database extends Queryable {
  /** Calls listener after each commit with the names of the written tables. Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void;
  /** Closes the connection once the queued statements have run. */
  close(): Promise<void>;
}

const WRITE_STATEMENT_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

function createClient(execute: SqlDriver['execute']) {
  return drizzle(async (sql, params, method) => {
    // The proxy protocol has no typed result for a `get` that matches nothing.
    if (method === 'get') throw new Error('get() is not supported: use limit(1) and take the first row');
    return { rows: await execute(sql, params) };
  });
}

/**
 * Statements and whole transactions share one queue, because a statement sent during another caller's
 * transaction would join it. Inside a transaction, use only its own argument: a query on the Database deadlocks.
 */
export async function openDatabase(driver: SqlDriver, migrations: MigrationBundle): Promise<Database> {
  await applyMigrations(driver, migrations);

  const enqueueTask = createTaskQueue();
  const listeners = new Set<ChangeListener>();

  function runExclusively<Result>(task: (execute: SqlDriver['execute']) => Promise<Result>) {
    return enqueueTask(async () => {
      const tableNames = new Set<string>();
      const result = await task((sql, params) => {
        const tableName = WRITE_STATEMENT_PATTERN.exec(sql)?.[1];
        if (tableName) tableNames.add(tableName);
        return driver.execute(sql, params);
      });
      if (tableNames.size > 0) listeners.forEach((listener) => listener(tableNames));
      return result;
    });
  }

  const client = createClient((sql, params) => runExclusively((execute) => execute(sql, params)));
  client.transaction = (task, config) =>
    runExclusively((execute) => createClient(execute).transaction(task, config));

  return Object.assign(client, {
    subscribe(listener: ChangeListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => enqueueTask(() => driver.close()),
  });
}
