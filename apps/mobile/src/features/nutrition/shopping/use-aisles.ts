import { AISLES, getFoodText, type PortionName } from '@aplomb/catalog';
import { splitWords, type ShoppingListItem } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

import { useNutritionFormat } from '../use-nutrition-format';

const COUNTED_PORTIONS: readonly PortionName[] = ['piece', 'slice', 'can'];
/** Smaller pieces, such as olives, are bought by weight. */
const MIN_COUNTED_PORTION_G = 25;

export interface ShoppingLine extends ShoppingListItem {
  name: string;
  weight: string;
  /** How many pieces or cans to buy, for foods sold that way. */
  countHint: string | undefined;
}

export interface AisleGroup {
  name: string;
  lines: ShoppingLine[];
}

// Sorting on unaccented text avoids localeCompare, which is slow on Hermes.
function compareNames(first: ShoppingLine, second: ShoppingLine): number {
  return splitWords(first.name).join(' ') < splitWords(second.name).join(' ') ? -1 : 1;
}

/** The non-empty aisles in shop order, each with its lines in alphabetical order. */
export function useAisles(items: readonly ShoppingListItem[]): AisleGroup[] {
  const { t } = useTranslation('nutrition');
  const { locale } = useFormat();
  const { formatBulkWeight, formatPortions } = useNutritionFormat();

  const lines = items.map((item) => {
    const { portionName, portionG } = item.food;
    return {
      ...item,
      name: getFoodText(item.food, locale).name,
      weight: formatBulkWeight(item.grams),
      countHint:
        COUNTED_PORTIONS.includes(portionName) && portionG >= MIN_COUNTED_PORTION_G
          ? t('about', { amount: formatPortions(Math.ceil(item.grams / portionG), portionName) })
          : undefined,
    };
  });
  return AISLES.map((aisle) => ({
    name: t(`aisles.${aisle}`),
    lines: lines.filter(({ food }) => food.aisle === aisle).sort(compareNames),
  })).filter((group) => group.lines.length > 0);
}

export function formatShoppingText(title: string, aisles: readonly AisleGroup[]): string {
  const formatLine = ({ checked, name, weight, countHint }: ShoppingLine) =>
    `${checked ? '☑' : '☐'} ${name} · ${weight}${countHint ? ` (${countHint})` : ''}`;
  return [title, ...aisles.map(({ name, lines }) => [name, ...lines.map(formatLine)].join('\n'))].join(
    '\n\n',
  );
}
