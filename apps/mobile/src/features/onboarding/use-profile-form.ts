import {
  AGE_RANGE,
  calculateAge,
  getYear,
  HEIGHT_CM_RANGE,
  INCHES_PER_FOOT,
  isInRange,
  parseDecimal,
  REPS_RANGE,
  SEXES,
  toDisplayRange,
  toDisplayValue,
  toFeetAndInches,
  toStoredValue,
  WEIGHT_KG_RANGE,
  type LocalDate,
} from '@aplomb/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { createResolver } from '@/components/ui/create-resolver';
import type { Profile } from '@/db/schema/account';
import { useToday } from '@/hooks/use-today';
import type { Formatter } from '@/i18n/formatter';
import { allowBlank, useFieldSchemas } from '@/i18n/use-field-schemas';
import { useFormat } from '@/i18n/use-format';

export type ProfileValues = Omit<Profile, 'id' | 'updatedAt' | 'deletedAt' | 'targetChangedOn'>;

export interface ProfileFormInput {
  sex: string;
  age: string;
  /** Centimetres, or feet with the lb units. */
  height: { main: string; inches: string };
  startWeight: string;
  targetWeight: string;
  activityLevel: number;
  maxPushUps: string;
  maxPullUps: string;
  maxSquats: string;
}

export type ProfileForm = UseFormReturn<ProfileFormInput, unknown, ProfileValues>;

const DEFAULT_ACTIVITY_LEVEL = 2;

function toHeightInput(
  heightCm: number | null,
  { units, formatInput }: Formatter,
): ProfileFormInput['height'] {
  if (heightCm === null) return { main: '', inches: '' };
  if (units === 'kg') return { main: formatInput(toDisplayValue(heightCm, 'cm')), inches: '' };
  const { feet, inches } = toFeetAndInches(heightCm);
  return { main: formatInput(feet), inches: formatInput(inches) };
}

function parseHeightCm({ main, inches }: ProfileFormInput['height'], { units }: Formatter): number | null {
  const mainValue = parseDecimal(main);
  if (mainValue === null) return null;
  // Many people give their height in metres.
  if (units === 'kg') return mainValue < 3 ? Math.round(mainValue * 1000) / 10 : mainValue;
  const inchCount = inches.trim() === '' ? 0 : parseDecimal(inches);
  const isValid =
    Number.isInteger(mainValue) && inchCount !== null && inchCount >= 0 && inchCount < INCHES_PER_FOOT;
  return isValid ? toStoredValue(mainValue * INCHES_PER_FOOT + inchCount, 'in') : null;
}

/** Rewrites the measurements of a form that was typed in other units. Text that is not a number is cleared. */
export function convertProfileInput(
  input: ProfileFormInput,
  from: Formatter,
  to: Formatter,
): ProfileFormInput {
  const convertWeight = (text: string) => {
    const value = parseDecimal(text);
    return value === null ? '' : to.formatInput(toDisplayValue(toStoredValue(value, from.units), to.units));
  };
  return {
    ...input,
    height: toHeightInput(parseHeightCm(input.height, from), to),
    startWeight: convertWeight(input.startWeight),
    targetWeight: convertWeight(input.targetWeight),
  };
}

function toProfileInput(
  profile: ProfileValues | null,
  format: Formatter,
  today: LocalDate,
): ProfileFormInput {
  const toWeightInput = (weightKg?: number) =>
    weightKg === undefined ? '' : format.formatInput(toDisplayValue(weightKg, format.units));
  return {
    sex: profile?.sex ?? '',
    age: profile ? String(calculateAge(profile.birthYear, today)) : '',
    height: toHeightInput(profile?.heightCm ?? null, format),
    startWeight: toWeightInput(profile?.startWeightKg),
    targetWeight: toWeightInput(profile?.targetWeightKg),
    activityLevel: profile?.activityLevel ?? DEFAULT_ACTIVITY_LEVEL,
    maxPushUps: String(profile?.maxPushUps ?? ''),
    maxPullUps: String(profile?.maxPullUps ?? ''),
    maxSquats: String(profile?.maxSquats ?? ''),
  };
}

/** Unchanged text keeps the stored measurement of profile, so that saving never rounds it. */
export function useProfileSchema(
  profile: ProfileValues | null,
): v.GenericSchema<ProfileFormInput, ProfileValues> {
  const { t } = useTranslation(['onboarding', 'common']);
  const format = useFormat();
  const today = useToday();
  const { createNumberSchema, createMeasurementSchema } = useFieldSchemas();

  const inchRange = toDisplayRange(HEIGHT_CM_RANGE, 'in');
  const formatBound = (bound: 'min' | 'max') =>
    format.formatHeight(
      format.units === 'kg' ? HEIGHT_CM_RANGE[bound] : toStoredValue(inchRange[bound], 'in'),
    );
  const heightMessage = t('common:validation.range', {
    label: t('profile.height'),
    min: formatBound('min'),
    max: formatBound('max'),
  });
  const unchangedHeightCm = parseHeightCm(toHeightInput(profile?.heightCm ?? null, format), format);

  const createWeightSchema = (label: string, initialValue?: number) =>
    createMeasurementSchema({ label, quantity: 'weight', range: WEIGHT_KG_RANGE, initialValue });
  const createRepsSchema = (label: string) =>
    allowBlank(createNumberSchema({ label, range: REPS_RANGE, isInteger: true }));

  return v.pipe(
    v.object({
      sex: v.pipe(v.string(), v.picklist(SEXES, t('profile.sexRequired'))),
      age: createNumberSchema({ label: t('profile.age'), range: AGE_RANGE, isInteger: true }),
      height: v.pipe(
        v.object({ main: v.string(), inches: v.string() }),
        v.transform((height) => parseHeightCm(height, format)),
        v.transform((heightCm) => (profile && heightCm === unchangedHeightCm ? profile.heightCm : heightCm)),
        v.number(heightMessage),
        v.check((heightCm) => isInRange(heightCm, HEIGHT_CM_RANGE), heightMessage),
      ),
      startWeight: createWeightSchema(t('profile.startWeight'), profile?.startWeightKg),
      targetWeight: createWeightSchema(t('profile.targetWeight'), profile?.targetWeightKg),
      activityLevel: v.number(),
      maxPushUps: createRepsSchema(t('profile.maxPushUps')),
      maxPullUps: createRepsSchema(t('profile.maxPullUps')),
      maxSquats: createRepsSchema(t('profile.maxSquats')),
    }),
    v.transform(({ age, height, startWeight, targetWeight, ...values }) => ({
      ...values,
      birthYear: getYear(today) - age,
      heightCm: height,
      startWeightKg: startWeight,
      targetWeightKg: targetWeight,
    })),
  );
}

interface ProfileFormOptions {
  profile: ProfileValues | null;
  /** Replaces the text derived from profile. */
  initialInput?: ProfileFormInput | null;
}

export function useProfileForm({ profile, initialInput }: ProfileFormOptions): ProfileForm {
  const format = useFormat();
  const today = useToday();
  return useForm({
    resolver: createResolver(useProfileSchema(profile)),
    defaultValues: initialInput ?? toProfileInput(profile, format, today),
  });
}
