import { usePlanRestart } from '@/features/onboarding/use-plan-restart';
import { useBillingMaintenance } from '@/features/paywall/use-billing-maintenance';

/** Runs each feature's background work. It is a component of its own so that their queries re-render no screen. */
export function Maintenance(): null {
  useBillingMaintenance();
  usePlanRestart();
  return null;
}
