import { getDisplayUnit, toDisplayValue, WAIST_CM_RANGE, WEIGHT_KG_RANGE, type Quantity } from '@aplomb/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { createResolver } from '@/components/ui/create-resolver';
import type { CheckIn } from '@/db/schema/progress';
import { allowBlank, useFieldSchemas } from '@/i18n/use-field-schemas';
import { useFormat } from '@/i18n/use-format';

export interface CheckInValues {
  weightKg: number;
  waistCm: number | null;
  energy: number;
  /** The URI of a newly picked photo. */
  photoUri: string | null;
  isStoredPhotoRemoved: boolean;
}

/** The measurements hold the text as typed, in the user's units. */
interface CheckInFields extends Pick<CheckInValues, 'photoUri' | 'isStoredPhotoRemoved'> {
  weightKg: string;
  waistCm: string;
  energy: number | null;
}

/** editedCheckIn prefills the fields. It is null for a new check-in. */
export function useCheckInForm(editedCheckIn: CheckIn | null) {
  const { t } = useTranslation('checkIn');
  const { units, formatInput } = useFormat();
  const { createMeasurementSchema } = useFieldSchemas();

  function toText(storedValue: number | null | undefined, quantity: Quantity): string {
    return storedValue == null
      ? ''
      : formatInput(toDisplayValue(storedValue, getDisplayUnit(quantity, units)));
  }

  const schema = v.object({
    weightKg: createMeasurementSchema({
      label: t('form.weight'),
      quantity: 'weight',
      range: WEIGHT_KG_RANGE,
      initialValue: editedCheckIn?.weightKg,
    }),
    waistCm: allowBlank(
      createMeasurementSchema({
        label: t('form.waist'),
        quantity: 'length',
        range: WAIST_CM_RANGE,
        initialValue: editedCheckIn?.waistCm,
      }),
    ),
    energy: v.pipe(v.nullable(v.number()), v.number(t('form.energyRequired'))),
    photoUri: v.nullable(v.string()),
    isStoredPhotoRemoved: v.boolean(),
  });

  return useForm<CheckInFields, unknown, CheckInValues>({
    resolver: createResolver(schema),
    defaultValues: {
      weightKg: toText(editedCheckIn?.weightKg, 'weight'),
      waistCm: toText(editedCheckIn?.waistCm, 'length'),
      energy: editedCheckIn?.energy ?? null,
      photoUri: null,
      isStoredPhotoRemoved: false,
    },
  });
}

export type CheckInFormControl = ReturnType<typeof useCheckInForm>['control'];
