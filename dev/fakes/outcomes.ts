import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What each fake can be told to do. The first value is the default. */
export const OUTCOME_OPTIONS = {
  billing: ['success', 'cancelled', 'failed', 'unavailable'],
  notificationPermission: ['granted', 'denied'],
  exactAlarms: ['granted', 'denied'],
  activity: ['granted', 'denied', 'empty', 'unavailable'],
  appleSignIn: ['success', 'cancelled', 'failed', 'unavailable'],
} as const;

export type OutcomeName = keyof typeof OUTCOME_OPTIONS;
export type Outcomes = { [Name in OutcomeName]: (typeof OUTCOME_OPTIONS)[Name][number] };

export const useOutcomes = create<Partial<Outcomes>>()(
  persist(() => ({}), { name: 'dev-outcomes', storage: createJSONStorage(() => AsyncStorage) }),
);

export function getOutcome<Name extends OutcomeName>(name: Name): (typeof OUTCOME_OPTIONS)[Name][number] {
  return useOutcomes.getState()[name] ?? OUTCOME_OPTIONS[name][0];
}

export function setOutcome<Name extends OutcomeName>(name: Name, value: Outcomes[Name]): void {
  useOutcomes.setState({ [name]: value });
}
