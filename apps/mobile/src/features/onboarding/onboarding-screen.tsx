import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useActivePlan } from '@/hooks/use-plans';
import { useProfile } from '@/hooks/use-profile';
import { useOnboardingDraft } from './draft-store';
import { EquipmentStep } from './steps/equipment-step';
import { FocusStep } from './steps/focus-step';
import { HorizonStep } from './steps/horizon-step';
import { LevelStep } from './steps/level-step';
import { ProfileStep } from './steps/profile-step';
import { SessionsStep } from './steps/sessions-step';
import { SummaryStep } from './steps/summary-step';
import { WeekdaysStep } from './steps/weekdays-step';

/** True when the account has a plan that the draft did not create, for example one from another phone. */
function useIsDraftObsolete(): boolean {
  const { data: plan } = useActivePlan();
  const { data: storedProfile } = useProfile();
  return useOnboardingDraft(({ isRegeneration, planId }) =>
    Boolean(!isRegeneration && storedProfile && plan && plan.id !== planId),
  );
}

export function OnboardingScreen(): ReactNode {
  const step = useOnboardingDraft((draft) => draft.step);
  const focus = useOnboardingDraft((draft) => draft.focus);
  const profile = useOnboardingDraft((draft) => draft.profile);
  if (useIsDraftObsolete()) return <Redirect href="/" />;
  switch (step) {
    case 'focus':
      return <FocusStep />;
    case 'sessions':
      return <SessionsStep />;
    case 'horizon':
      return <HorizonStep />;
    case 'weekdays':
      return <WeekdaysStep />;
    case 'equipment':
      return <EquipmentStep />;
    case 'profile':
      return <ProfileStep />;
    case 'level':
      return <LevelStep />;
    case 'summary':
      return focus && profile && <SummaryStep focus={focus} profile={profile} />;
  }
}
