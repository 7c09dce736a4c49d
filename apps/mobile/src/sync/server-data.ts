import { getResponseData, type ApiClient } from '@/api/client';
import type { Queryable } from '@/db/database';
import { storeEntitlement } from '@/db/entitlement';
import { deletePlans, readPlans, storePlans } from '@/db/plans';

import { refreshPhotos, refreshProjections } from './refresh-photos';

/** Data that the server owns and the phone only caches. */
interface CachedResource {
  /** The WebSocket events after which the cache is stale. */
  eventTypes: readonly string[];
  refresh(database: Queryable, api: ApiClient): Promise<void>;
}

async function refreshEntitlement(database: Queryable, api: ApiClient): Promise<void> {
  await storeEntitlement(database, await getResponseData(api.GET('/entitlement')));
}

async function refreshPlans(database: Queryable, api: ApiClient): Promise<void> {
  // Read first, so that a plan created during the request is not mistaken for a deleted one.
  const cachedPlans = await readPlans(database);
  const revisions = await getResponseData(api.GET('/plans/revisions'));

  const staleRevisions = revisions.filter(({ id, revision, isLocked }) => {
    const cachedPlan = cachedPlans.find((plan) => plan.id === id);
    return cachedPlan?.revision !== revision || cachedPlan.isLocked !== isLocked;
  });
  const currentPlans = await Promise.all(
    staleRevisions.map(({ id }) =>
      getResponseData(api.GET('/plans/{plan_id}', { params: { path: { plan_id: id } } })),
    ),
  );
  const deletedIds = cachedPlans
    .map(({ id }) => id)
    .filter((id) => !revisions.some((plan) => plan.id === id));

  await database.transaction(async (transaction) => {
    await deletePlans(transaction, deletedIds);
    await storePlans(transaction, currentPlans);
  });
}

export const CACHED_RESOURCES: readonly CachedResource[] = [
  { eventTypes: ['entitlementChanged'], refresh: refreshEntitlement },
  { eventTypes: ['planChanged', 'entitlementChanged'], refresh: refreshPlans },
  { eventTypes: ['photosChanged'], refresh: refreshPhotos },
  { eventTypes: ['projectionsChanged'], refresh: refreshProjections },
];
