import { toLocalDate, type LocalDate } from '../basics';

export type EntitlementStatus = 'free' | 'trial' | 'active' | 'expired';

export interface Entitlement {
  status: EntitlementStatus;
  productId: string | null;
  expiresAt: string | null;
  renews: boolean;
}

const RENEWAL_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** The status at nowMs of an entitlement that may have been cached long before. */
export function getAccessStatus(
  { status, expiresAt, renews }: Entitlement,
  nowMs: number,
): EntitlementStatus {
  if (!isEntitledStatus(status) || expiresAt === null) return status;
  return nowMs < Date.parse(expiresAt) + (renews ? RENEWAL_GRACE_MS : 0) ? status : 'expired';
}

export function isEntitledStatus(status: EntitlementStatus): boolean {
  return status === 'trial' || status === 'active';
}

/** True for a plan that was only a preview when its first day passed. */
export function isPlanOutdatedByPurchase(
  plan: { startDate: LocalDate; generatedAt: string },
  firstEntitledAt: string,
): boolean {
  const firstEntitledMs = Date.parse(firstEntitledAt);
  return Date.parse(plan.generatedAt) < firstEntitledMs && plan.startDate < toLocalDate(firstEntitledMs);
}
