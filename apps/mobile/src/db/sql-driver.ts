type SqlValue = string | number | null;

/** One connection to one SQLite file. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
