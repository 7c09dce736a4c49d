import type { Locale } from '@aplomb/core';

/** `new` has no profile or plan. `paid` has history up to yesterday and a session due today. */
export type AccountKind = 'new' | 'free' | 'paid' | 'expired';

export interface TestLogin {
  label: string;
  email: string;
  locale: Locale;
  kind: AccountKind;
}

export const TEST_LOGINS: readonly TestLogin[] = [
  { label: 'Paid, ten weeks in', email: 'paid@example.com', locale: 'en', kind: 'paid' },
  { label: 'Paid, in French', email: 'paid-fr@example.com', locale: 'fr', kind: 'paid' },
  { label: 'Free', email: 'free@example.com', locale: 'en', kind: 'free' },
  { label: 'Expired', email: 'expired@example.com', locale: 'en', kind: 'expired' },
];
