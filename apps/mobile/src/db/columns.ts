import { customType, text } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';

export const localDateSchema = v.pipe(v.string(), v.isoDate());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** The columns that every synced table starts with. */
export const syncColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deletedAt: text(),
};

function parseJson(storedText: string) {
  try {
    return JSON.parse(storedText);
  } catch {
    return null;
  }
}

/** A JSON column. Corrupt text reads as null, so it fails one row's validation instead of the whole query. */
export function json<Value>() {
  return customType<{ data: Value; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: parseJson,
  })();
}
