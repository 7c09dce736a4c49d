import type { PortionName } from '@aplomb/catalog';
import type { Nutrients } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

const FRACTION_GLYPHS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };
const GRAMS_PER_KG = 1000;

interface NutritionFormatter {
  formatKcal: (kcal: number) => string;
  formatGrams: (grams: number) => string;
  /** In kilograms from 1000 g on. */
  formatBulkWeight: (grams: number) => string;
  /** 1.25 is 1¼. */
  formatCount: (count: number) => string;
  formatPortions: (count: number, portionName: PortionName) => string;
  formatEnergyAndProtein: (nutrients: Nutrients) => string;
}

export function useNutritionFormat(): NutritionFormatter {
  const { t } = useTranslation('nutrition');
  const { formatNumber } = useFormat();

  const formatKcal = (kcal: number) => t('units.kcal', { amount: formatNumber(kcal) });
  const formatGrams = (grams: number) => t('units.grams', { amount: formatNumber(grams) });

  function formatCount(count: number): string {
    const glyph = FRACTION_GLYPHS[count % 1];
    if (!glyph) return formatNumber(count, 2);
    return count < 1 ? glyph : formatNumber(Math.floor(count)) + glyph;
  }

  return {
    formatKcal,
    formatGrams,
    formatCount,
    formatBulkWeight: (grams) =>
      grams < GRAMS_PER_KG
        ? formatGrams(grams)
        : t('units.kilograms', { amount: formatNumber(grams / GRAMS_PER_KG, 2) }),
    // A fraction takes the singular: "½ serving".
    formatPortions: (count, portionName) =>
      t(`portions.${portionName}`, { count: Math.max(1, count), amount: formatCount(count) }),
    formatEnergyAndProtein: ({ kcal, proteinG }) =>
      t('energyAndProtein', { kcal: formatKcal(kcal), protein: formatGrams(proteinG) }),
  };
}
