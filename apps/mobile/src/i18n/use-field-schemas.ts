import {
  getDisplayUnit,
  isInRange,
  parseDecimal,
  toDisplayRange,
  toDisplayValue,
  toStoredValue,
  type Quantity,
  type Range,
} from '@aplomb/core';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormat } from './use-format';

type NumberSchema = v.GenericSchema<string, number>;

interface NumberField {
  label: string;
  range: Range;
  unitLabel?: string;
  isInteger?: boolean;
}

interface MeasurementField {
  label: string;
  quantity: Quantity;
  /** In kg or cm. */
  range: Range;
  /** The stored value being edited. It is returned unchanged while the text still shows it. */
  initialValue?: number | null;
}

interface FieldSchemas {
  createNumberSchema: (field: NumberField) => NumberSchema;
  /** Reads text in the user's units and outputs kg or cm. */
  createMeasurementSchema: (field: MeasurementField) => NumberSchema;
}

/** Valibot schemas that read a number field's text, with errors that name the field and its range. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { units, formatNumber, getUnitLabel } = useFormat();

  function createNumberSchema({ label, range, unitLabel, isInteger = false }: NumberField): NumberSchema {
    const maxText = formatNumber(range.max, 1);
    const bounds = {
      label,
      min: formatNumber(range.min, 1),
      max: unitLabel ? `${maxText}\u00a0${unitLabel}` : maxText,
    };
    const rangeMessage = t('validation.range', bounds);
    return v.config(
      v.pipe(
        v.string(),
        v.check(
          (text) => !/\d,\d{3}\s*$/.test(text) || parseDecimal(text) !== null,
          t('validation.ambiguous', { label }),
        ),
        v.transform(parseDecimal),
        v.number(rangeMessage),
        v.check((value) => isInRange(value, range), rangeMessage),
        v.check((value) => !isInteger || Number.isInteger(value), t('validation.integer', bounds)),
      ),
      { abortPipeEarly: true },
    );
  }

  function createMeasurementSchema({ label, quantity, range, initialValue }: MeasurementField): NumberSchema {
    const unit = getDisplayUnit(quantity, units);
    return v.pipe(
      createNumberSchema({ label, range: toDisplayRange(range, unit), unitLabel: getUnitLabel(unit) }),
      v.transform((value) =>
        initialValue != null && value === toDisplayValue(initialValue, unit)
          ? initialValue
          : toStoredValue(value, unit),
      ),
    );
  }

  return { createNumberSchema, createMeasurementSchema };
}

/** Outputs null for blank text. */
export function allowBlank(schema: NumberSchema): v.GenericSchema<string, number | null> {
  return v.pipe(
    v.string(),
    v.transform((text) => (text.trim() === '' ? null : text)),
    v.nullable(schema),
  );
}
