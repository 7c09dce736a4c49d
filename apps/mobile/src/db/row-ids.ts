import { v5 as createUuidV5 } from 'uuid';

import type { SyncedTableName } from './synced-tables';

/** The id of a row that has a natural key. Two phones that create the same row converge on one id. */
export function deriveRowId(tableName: SyncedTableName, ...keyParts: (string | number)[]): string {
  return createUuidV5(`${tableName}:${keyParts.join(':')}`, createUuidV5.URL);
}

export const PROFILE_ID = deriveRowId('profiles', 'current');
export const PREFERENCES_ID = deriveRowId('preferences', 'current');
