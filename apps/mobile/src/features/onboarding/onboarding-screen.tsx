import type { ReactNode } from 'react';
import { useOnboardingDraft } from './draft-store';
import { EquipmentStep } from './steps/equipment-step';
import { FocusStep } from './steps/focus-step';
import { HorizonStep } from './steps/horizon-step';
import { LevelStep } from './steps/level-step';
import { ProfileStep } from './steps/profile-step';
import { SessionsStep } from './steps/sessions-step';
import { SummaryStep } from './steps/summary-step';
import { WeekdaysStep } from './steps/weekdays-step';

export function OnboardingScreen(): ReactNode {
  const step = useOnboardingDraft((draft) => draft.step);
  const focus = useOnboardingDraft((draft) => draft.focus);
  const profile = useOnboardingDraft((draft) => draft.profile);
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
