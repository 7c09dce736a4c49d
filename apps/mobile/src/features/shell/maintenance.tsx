import { useNutritionMaintenance } from '@/features/nutrition/use-nutrition-maintenance';
import { usePlanRestart } from '@/features/onboarding/use-plan-restart';
import { useBillingMaintenance } from '@/features/paywall/use-billing-maintenance';
import { usePhotoMaintenance } from '@/features/photos/use-photo-maintenance';
import { useReminderMaintenance } from '@/features/reminders/use-reminder-maintenance';
import { useSessionMaintenance } from '@/features/session/use-session-maintenance';
import { useAccountMaintenance } from '@/features/settings/use-account-maintenance';

/** Runs each feature's background work. It is a component of its own so that their queries re-render no screen. */
export function Maintenance(): null {
  useAccountMaintenance();
  useBillingMaintenance();
  useNutritionMaintenance();
  usePhotoMaintenance();
  usePlanRestart();
  useReminderMaintenance();
  useSessionMaintenance();
  return null;
}
