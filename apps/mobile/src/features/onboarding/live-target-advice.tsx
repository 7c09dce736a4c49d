import { calculateAge } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useLatestCheckIn } from '@/features/check-in/use-latest-check-in';
import { TargetAdvice } from '@/features/projection/target-advice';
import { useToday } from '@/hooks/use-today';
import { useOnboardingDraft } from './draft-store';
import { useProfileSchema, type ProfileForm } from './use-profile-form';

/** Comments on the target weight as soon as the typed profile is valid. */
export function LiveTargetAdvice({ form }: { form: ProfileForm }): ReactNode {
  const today = useToday();
  const { focus, sessionsPerWeek, horizonMonths } = useOnboardingDraft();
  const { data: latestCheckIn } = useLatestCheckIn();
  const result = v.safeParse(useProfileSchema(null), useWatch({ control: form.control }));
  if (!result.success || !focus) return null;
  const { sex, birthYear, heightCm, startWeightKg, targetWeightKg } = result.output;
  const weightKg = latestCheckIn?.weightKg ?? startWeightKg;
  return (
    <TargetAdvice
      input={{
        sex,
        age: calculateAge(birthYear, today),
        heightCm,
        weightKg,
        targetWeightKg,
        focus,
        sessionsPerWeek,
      }}
      months={horizonMonths}
    />
  );
}
