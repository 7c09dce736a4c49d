import type { Equipment } from '@aplomb/catalog';
import type { Focus, HorizonMonths } from '@aplomb/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useAuthStore } from '@/features/auth/auth-store';
import type { ProfileFormInput, ProfileValues } from './use-profile-form';

export const STEPS = [
  'focus',
  'sessions',
  'horizon',
  'weekdays',
  'equipment',
  'profile',
  'level',
  'summary',
] as const;
export type Step = (typeof STEPS)[number];

export interface PlanAnswers {
  focus: Focus;
  sessionsPerWeek: number;
  horizonMonths: HorizonMonths;
  weekdays: number[];
  equipment: Equipment[];
}

interface Draft extends Omit<PlanAnswers, 'focus'> {
  step: Step;
  isRegeneration: boolean;
  focus: Focus | null;
  /** The profile form as typed, valid or not. */
  profileInput: ProfileFormInput | null;
  profile: ProfileValues | null;
  /** Set at the first attempt, so that a retry with the same answers cannot create a second plan. */
  planId: string | null;
}

const EMPTY_DRAFT: Draft = {
  step: 'focus',
  isRegeneration: false,
  focus: null,
  sessionsPerWeek: 3,
  horizonMonths: 6,
  weekdays: [],
  equipment: ['floor'],
  profileInput: null,
  profile: null,
  planId: null,
};

export const useOnboardingDraft = create<Draft>()(
  persist(() => EMPTY_DRAFT, {
    name: 'onboarding-draft',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateAnswers(changes: Partial<PlanAnswers & Pick<Draft, 'profile'>>): void {
  useOnboardingDraft.setState({ ...changes, planId: null });
}

export function goToStep(step: Step): void {
  useOnboardingDraft.setState({ step });
}

export function resetDraft(initialValues: Partial<Draft> = {}): void {
  useOnboardingDraft.setState({ ...EMPTY_DRAFT, ...initialValues });
}

// The draft holds body measurements, which the next account on this phone must not see.
useAuthStore.subscribe(({ status }, previous) => {
  if (status === 'signedOut' && previous.status === 'signedIn') resetDraft();
});
