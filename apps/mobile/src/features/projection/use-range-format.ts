import { toDisplayValue } from '@aplomb/core';

import { useFormat } from '@/i18n/use-format';

/** Formats estimates as whole numbers: decimals would suggest a precision that they do not have. */
export function useRangeFormat() {
  const { formatNumber, formatPercent, getUnitLabel, units } = useFormat();
  const formatWeightNumber = (weightKg: number) => formatNumber(toDisplayValue(weightKg, units));
  const formatWholeWeight = (weightKg: number) =>
    `${formatWeightNumber(weightKg)}\u00a0${getUnitLabel(units)}`;
  return {
    formatWholeWeight,
    formatWeightRange: (lowKg: number, highKg: number, separator = '–') =>
      formatWeightNumber(lowKg) === formatWeightNumber(highKg)
        ? formatWholeWeight(highKg)
        : `${formatWeightNumber(lowKg)}${separator}${formatWholeWeight(highKg)}`,
    formatPercentRange: (low: number, high: number, separator = '–') =>
      `${formatNumber(low)}${separator}${formatPercent(high)}`,
  };
}
