import { readEntitlement } from '@/db/entitlement';
import { entitlements } from '@/db/schema/entitlement';

import { useLocalQuery } from './use-local-query';

export function useEntitlement() {
  return useLocalQuery({ key: ['entitlement'], tables: [entitlements], read: readEntitlement });
}
