import { getResponseData, type ApiClient } from '@/api/client';
import type { Queryable } from '@/db/database';
import { storeEntitlement } from '@/db/entitlement';

import { refreshPhotos, refreshProjections } from './refresh-photos';

/** Data that the server owns and the phone only caches. */
export interface CachedResource {
  /** The WebSocket events after which the cache is stale. */
  eventTypes: readonly string[];
  refresh(database: Queryable, api: ApiClient): Promise<void>;
}

async function refreshEntitlement(database: Queryable, api: ApiClient): Promise<void> {
  await storeEntitlement(database, await getResponseData(api.GET('/entitlement')));
}

export const CACHED_RESOURCES: readonly CachedResource[] = [
  { eventTypes: ['entitlementChanged'], refresh: refreshEntitlement },
  { eventTypes: ['photosChanged'], refresh: refreshPhotos },
  { eventTypes: ['projectionsChanged'], refresh: refreshProjections },
];
