import { usePlanRestart } from '@/features/onboarding/use-plan-restart';
import { useBillingMaintenance } from '@/features/paywall/use-billing-maintenance';
import { useSessionMaintenance } from '@/features/session/use-session-maintenance';

/** Runs each feature's background work. It is a component of its own so that their queries re-render no screen. */
export function Maintenance(): null {
  useBillingMaintenance();
  usePlanRestart();
  useSessionMaintenance();
  return null;
}
