import { randomUUID } from 'node:crypto';

import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getWeekday,
  toLocalDate,
  WEEKS_BY_HORIZON,
  type HorizonMonths,
  type LocalDate,
  type Locale,
} from '@aplomb/core';
import { getResponseData } from '@aplomb/mobile/src/api/client';

import { createAccountChanges } from './account-changes';
import { createActivityChanges } from './activity-changes';
import { toTimestamp, type Change, type Schemas } from './changes';
import { CHECK_IN_HOUR, createCheckIns } from './check-ins';
import { createDiaryChanges, createTargetChanges } from './nutrition-changes';
import { PERSONAS, TRAINING_DAY_OFFSETS, type Persona } from './personas';
import { postReceipt, pushChanges, signIn, uploadPhoto, type SeedClient } from './seed-client';
import { createSessionChanges } from './session-changes';
import type { AccountKind } from './test-logins';

const DEFAULT_HISTORY_WEEKS = 10;
const DAYS_SINCE_EXPIRY = 2;

interface SeedOptions {
  /** The address of a server that runs the dev entry. */
  apiUrl: string;
  /** Must not belong to an account that already has a plan. */
  email: string;
  locale: Locale;
  kind: AccountKind;
  /** For `paid` and `expired`. Over 51 weeks, the history spans several plans. */
  historyWeeks?: number;
}

export interface SeededAccount extends SeedClient {
  /** The active plan. Null for a `new` account. */
  plan: Schemas['Plan'] | null;
}

interface History {
  persona: Persona;
  horizonMonths: HorizonMonths;
  startDate: LocalDate;
  /** The first date without logs. */
  endDate: LocalDate;
  today: LocalDate;
}

function createPlan({ api }: SeedClient, history: History, localDate: LocalDate) {
  const { focus, sessionsPerWeek, equipment, activityLevel } = history.persona;
  const body: Schemas['CreatePlanRequest'] = {
    id: randomUUID(),
    focus,
    sessionsPerWeek,
    horizonMonths: history.horizonMonths,
    weekdays: TRAINING_DAY_OFFSETS.map((offset) => getWeekday(addDays(history.today, offset))),
    equipment,
    activityLevel,
    localDate,
    disclaimerAcknowledged: true,
  };
  return getResponseData(api.POST('/plans', { body }));
}

/** Creates consecutive plans with their logs until one covers today, and returns that one. */
async function seedTraining(
  client: SeedClient,
  history: History,
  startDate: LocalDate,
): Promise<Schemas['Plan']> {
  const plan = await createPlan(client, history, startDate);
  await pushChanges(client, createSessionChanges(plan, history.endDate));
  return plan.endDate < history.today ? seedTraining(client, history, addDays(plan.endDate, 1)) : plan;
}

async function seedBodyData(client: SeedClient, { persona, startDate, endDate }: History): Promise<void> {
  const checkIns = createCheckIns(persona, startDate, endDate);
  const photographedCheckIns = [
    { checkIn: checkIns.at(-5), fileName: persona.dayOnePhoto },
    { checkIn: checkIns.at(-1), fileName: persona.latestPhoto },
  ];
  for (const { checkIn, fileName } of photographedCheckIns) {
    if (!checkIn) continue;
    const takenAt = toTimestamp(checkIn.date, CHECK_IN_HOUR);
    checkIn.photoId = await uploadPhoto(client, { fileName, kind: 'checkin', takenAt });
  }
  const weights = [{ date: startDate, weightKg: persona.startWeightKg }, ...checkIns];
  await pushChanges(client, [
    ...checkIns.map((row): Change => ({ table: 'checkIns', row })),
    ...createTargetChanges(persona, weights),
    ...createDiaryChanges(persona, weights, endDate),
    ...createActivityChanges(startDate, endDate),
  ]);
}

async function seedPaidHistory(client: SeedClient, history: History): Promise<Schemas['Plan']> {
  const { startDate, endDate, today } = history;
  const purchasedAt = toTimestamp(startDate, 0);
  const passExpiryDate = addMonths(startDate, history.horizonMonths);
  // A history that is longer than any pass was paid for month by month.
  const purchase =
    passExpiryDate > today
      ? { productId: `pass_${history.horizonMonths}`, expiresAt: toTimestamp(passExpiryDate, 0) }
      : { productId: 'monthly', expiresAt: toTimestamp(addMonths(today, 1), 0) };
  await postReceipt(client, { ...purchase, purchasedAt });
  const plan = await seedTraining(client, history, startDate);
  await seedBodyData(client, history);
  // The server accepts paid rows only during the entitlement, so the expiry comes last.
  if (endDate < today) {
    await postReceipt(client, { productId: 'monthly', purchasedAt, expiresAt: toTimestamp(endDate, 0) });
  }
  return plan;
}

async function seedProjection(
  client: SeedClient,
  { persona, startDate, horizonMonths }: History,
): Promise<void> {
  const { sex, age, heightCm, startWeightKg, targetWeightKg, focus, sessionsPerWeek } = persona;
  const takenAt = toTimestamp(startDate, 0);
  const photoId = await uploadPhoto(client, { fileName: persona.dayOnePhoto, kind: 'dayOne', takenAt });
  await client.api.POST('/projection', {
    body: {
      sex,
      age,
      heightCm,
      weightKg: startWeightKg,
      targetWeightKg,
      focus,
      sessionsPerWeek,
      months: horizonMonths,
      photoId,
    },
  });
}

/** Fills an account through the HTTP API. Dates are in the time zone of this process. */
export async function seedAccount(options: SeedOptions): Promise<SeededAccount> {
  const { apiUrl, email, locale, kind, historyWeeks = DEFAULT_HISTORY_WEEKS } = options;
  const client = await signIn(apiUrl, email, locale);
  if (kind === 'new') return { ...client, plan: null };

  const today = toLocalDate(Date.now());
  const weekCount = kind === 'free' ? 0 : historyWeeks;
  const history: History = {
    persona: PERSONAS[locale],
    horizonMonths: weekCount < WEEKS_BY_HORIZON[6] ? 6 : 12,
    startDate: addDays(today, -weekCount * DAYS_PER_WEEK),
    endDate: kind === 'expired' ? addDays(today, -DAYS_SINCE_EXPIRY) : today,
    today,
  };
  await pushChanges(client, createAccountChanges(locale, history.startDate, today));
  const plan =
    kind === 'free' ? await createPlan(client, history, today) : await seedPaidHistory(client, history);
  await seedProjection(client, history);
  return { ...client, plan };
}
