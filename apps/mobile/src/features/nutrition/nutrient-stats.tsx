import { MACROS, type Nutrients } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/stat-row';
import { useFormat } from '@/i18n/use-format';

import { MACRO_TONES } from './intake-progress';
import { useNutritionFormat } from './use-nutrition-format';

const NO_VALUE = '–';

export function NutrientStats({ nutrients }: { nutrients: Nutrients | null }): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatNumber } = useFormat();
  const { formatGrams } = useNutritionFormat();
  return (
    <StatRow
      stats={[
        { label: t('units.kcalSymbol'), value: nutrients ? formatNumber(nutrients.kcal) : NO_VALUE },
        ...MACROS.map((macro) => ({
          label: t(`macros.${macro}`),
          value: nutrients ? formatGrams(nutrients[macro]) : NO_VALUE,
          tone: MACRO_TONES[macro],
        })),
      ]}
    />
  );
}
