import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';

import { json, timestampSchema } from '../columns';

export const entitlementSchema = v.object({
  status: v.picklist(['free', 'trial', 'active', 'expired']),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  renews: v.boolean(),
  isTrialAvailable: v.boolean(),
  firstEntitledAt: v.nullable(timestampSchema),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

/** At most one row: the server's latest response. */
export const entitlements = sqliteTable('entitlements', {
  id: integer().primaryKey(),
  entitlement: json<Entitlement>().notNull(),
});
