import { toLocalDate } from '@aplomb/core';
import { getResponseData } from '@/api/client';
import { storePlans } from '@/db/plans';
import type { Account } from '@/features/auth/account';
import type { PlanAnswers } from './draft-store';
import type { ProfileValues } from './use-profile-form';

interface PlanInput {
  id: string;
  answers: PlanAnswers;
  profile: ProfileValues;
  /** True when the plan replaces an active one. */
  isRegeneration: boolean;
}

export async function createPlan(
  { api, database, syncEngine }: Account,
  { id, answers, profile, isRegeneration }: PlanInput,
): Promise<void> {
  // The server starts the new plan from the logs, and ends the old one after its last log.
  if (isRegeneration) await syncEngine.syncNow();
  const { activityLevel, maxPushUps, maxPullUps, maxSquats } = profile;
  const body = {
    id,
    ...answers,
    activityLevel,
    maxPushUps,
    maxPullUps,
    maxSquats,
    localDate: toLocalDate(Date.now()),
    disclaimerAcknowledged: true as const,
  };
  const plan = await getResponseData(api.POST('/plans', { body }));
  await storePlans(database, [plan]);
  // The plan exists now. If fetching the archived one fails, the engine retries by itself.
  if (isRegeneration) await syncEngine.syncNow().catch(() => undefined);
}
