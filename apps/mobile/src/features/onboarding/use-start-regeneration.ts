import { router } from 'expo-router';
import { useAccess } from '@/features/paywall/use-access';
import { useActivePlan } from '@/hooks/use-plans';
import { useProfile } from '@/hooks/use-profile';
import { resetDraft } from './draft-store';

/** Returns a function that reopens onboarding with the active plan's answers, or the Paywall without access. */
export function useStartRegeneration(): () => void {
  const { requireAccess } = useAccess();
  const { data: plan } = useActivePlan();
  const { data: profile = null } = useProfile();
  return () =>
    requireAccess(() => {
      resetDraft({ ...plan?.requestSnapshot, profile, isRegeneration: true });
      router.push('/onboarding');
    });
}
