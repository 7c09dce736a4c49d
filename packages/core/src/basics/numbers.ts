export interface Range {
  min: number;
  max: number;
}

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,500" is 1500 in English and 1.5 in French.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;
const SPACE_GROUPED_PATTERN = /^(-?\d{1,3})\s(\d{3})(?!\d)/;

/** Accepts a decimal point or comma and a space as thousands separator. Returns null for invalid or ambiguous text. */
export function parseDecimal(text: string): number | null {
  const compactText = text.trim().replace(SPACE_GROUPED_PATTERN, '$1$2');
  if (!DECIMAL_PATTERN.test(compactText) || AMBIGUOUS_PATTERN.test(compactText)) return null;
  return Number(compactText.replace(',', '.'));
}

export function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
