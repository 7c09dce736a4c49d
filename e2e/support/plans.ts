import { addDays, getWeekday, toLocalDate } from '@aplomb/core';
import { randomUUID } from 'node:crypto';
import { postReceipt, pushChanges } from '../../dev/seed/seed-client';
import { createAccountChanges } from '../../dev/seed/account-changes';
import type { SeededAccount } from '../../dev/seed/seed-account';

interface PlanOptions {
  /** When the plan was requested, in days from today. */
  requestOffset: number;
  /** The first training day, in days from today. */
  startOffset: number;
  isPaid: boolean;
}

/** Gives an account of kind `new` a profile and a 3-month plan of three sessions a week, without logs. */
export async function seedPlan(
  account: SeededAccount,
  { requestOffset, startOffset, isPaid }: PlanOptions,
): Promise<void> {
  const today = toLocalDate(Date.now());
  await pushChanges(account, createAccountChanges(account.user.locale, addDays(today, requestOffset), today));
  if (isPaid) {
    await postReceipt(account, {
      productId: 'pass_12',
      purchasedAt: `${addDays(today, requestOffset - 1)}T00:00:00Z`,
      expiresAt: `${addDays(today, 100)}T12:00:00Z`,
    });
  }
  await account.api.POST('/plans', {
    body: {
      id: randomUUID(),
      focus: 'skills',
      sessionsPerWeek: 3,
      horizonMonths: 3,
      weekdays: [0, 2, 4].map((offset) => getWeekday(addDays(today, startOffset + offset))),
      equipment: ['floor', 'bar'],
      activityLevel: 3,
      localDate: addDays(today, requestOffset),
      disclaimerAcknowledged: true,
    },
  });
}
