import { ENTRY_GRAMS_RANGE, MACROS, sumBy, type Macro } from '@aplomb/core';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { CustomFood } from '@/db/schema/nutrition';
import { allowBlank, useFieldSchemas } from '@/i18n/use-field-schemas';

export const LABEL_BASES = ['per100g', 'perPortion'] as const;
type LabelBasis = (typeof LABEL_BASES)[number];

export type CustomFoodInput = Record<'name' | 'kcal' | 'portionName' | 'portionG' | Macro, string> & {
  basis: LabelBasis;
};
export type CustomFoodValues = Omit<CustomFood, 'id' | 'updatedAt' | 'deletedAt'>;

/** Pure fat. */
const MAX_KCAL_PER_100G = 900;
const MAX_LABEL_KCAL = 9000;
/** A label's rounded values can add up to slightly more than the weight. */
const MAX_MACROS_PER_100G = 102;

/** Converts a label's value to a value per 100 g. It is 0 while the portion weight is missing. */
function getScale({ basis, portionG }: { basis: LabelBasis; portionG: number | null }): number {
  if (basis === 'per100g') return 1;
  return portionG === null ? 0 : 100 / portionG;
}

export function useCustomFoodSchema(): v.GenericSchema<CustomFoodInput, CustomFoodValues> {
  const { t } = useTranslation('nutrition');
  const { createNumberSchema } = useFieldSchemas();
  const unitLabel = t('units.gramSymbol');
  const createMacroSchema = (macro: Macro) =>
    v.pipe(
      allowBlank(
        createNumberSchema({
          label: t(`macros.${macro}`),
          range: { min: 0, max: ENTRY_GRAMS_RANGE.max },
          unitLabel,
        }),
      ),
      v.transform((grams) => grams ?? 0),
    );

  return v.pipe(
    v.object({
      name: v.pipe(v.string(), v.trim(), v.nonEmpty(t('customFood.nameRequired'))),
      basis: v.picklist(LABEL_BASES),
      kcal: createNumberSchema({
        label: t('customFood.calories'),
        range: { min: 0, max: MAX_LABEL_KCAL },
        unitLabel: t('units.kcalSymbol'),
      }),
      proteinG: createMacroSchema('proteinG'),
      carbsG: createMacroSchema('carbsG'),
      fatG: createMacroSchema('fatG'),
      portionName: v.pipe(v.string(), v.trim()),
      portionG: allowBlank(
        createNumberSchema({ label: t('customFood.portionWeight'), range: ENTRY_GRAMS_RANGE, unitLabel }),
      ),
    }),
    v.forward(
      v.check(
        ({ basis, portionName, portionG }) =>
          portionG !== null || (basis === 'per100g' && portionName === ''),
        t('customFood.portionRequired'),
      ),
      ['portionG'],
    ),
    v.forward(
      v.check((label) => label.kcal * getScale(label) <= MAX_KCAL_PER_100G, t('customFood.tooManyKcal')),
      ['kcal'],
    ),
    v.forward(
      v.check(
        (label) => sumBy(MACROS, (macro) => label[macro]) * getScale(label) <= MAX_MACROS_PER_100G,
        t('customFood.tooManyMacros'),
      ),
      ['fatG'],
    ),
    v.transform((label) => {
      const scale = getScale(label);
      const toMacroPer100g = (macro: Macro) => Math.min(100, label[macro] * scale);
      return {
        name: label.name,
        kcalPer100g: label.kcal * scale,
        proteinPer100g: toMacroPer100g('proteinG'),
        carbsPer100g: toMacroPer100g('carbsG'),
        fatPer100g: toMacroPer100g('fatG'),
        portionName: label.portionName === '' ? null : label.portionName,
        portionG: label.portionG,
      };
    }),
  );
}
