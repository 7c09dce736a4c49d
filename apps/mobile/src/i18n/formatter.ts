import {
  addDays,
  getDisplayUnit,
  toDisplayValue,
  toFeetAndInches,
  type DisplayUnit,
  type LocalDate,
  type Locale,
  type UnitSystem,
} from '@aplomb/core';

const DATE_STYLES = {
  /** Monday, January 11 */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** January 11, 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Mon, Jan 11 */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Jan 11 */
  short: { day: 'numeric', month: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const NO_BREAK_SPACE = '\u00a0';
const REFERENCE_SUNDAY = '2023-01-01';
const UNIT_LABELS: Record<Locale, Record<DisplayUnit, string>> = {
  en: { kg: 'kg', lb: 'lb', cm: 'cm', in: 'in' },
  fr: { kg: 'kg', lb: 'lb', cm: 'cm', in: 'po' },
};

// Constructing an Intl formatter is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getOrCreate<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

// The bundled fonts have no glyph for the narrow no-break space that Intl uses in French.
function replaceNarrowSpaces(text: string): string {
  return text.replace(/\u202f/g, NO_BREAK_SPACE);
}

export interface Formatter {
  locale: Locale;
  units: UnitSystem;
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** With a leading plus or minus sign, unless the value rounds to zero. */
  formatSigned: (value: number, maximumFractionDigits?: number) => string;
  /** Without digit grouping, as the initial text of a number field. */
  formatInput: (value: number) => string;
  formatPercent: (percentage: number, maximumFractionDigits?: number) => string;
  formatPrice: (amount: number, currency: string) => string;
  getUnitLabel: (unit: DisplayUnit) => string;
  formatWeight: (weightKg: number) => string;
  formatWeightChange: (changeKg: number) => string;
  formatLength: (lengthCm: number) => string;
  formatHeight: (heightCm: number) => string;
  /** As m:ss. */
  formatClock: (totalSeconds: number) => string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Weekday 0 is Sunday. */
  formatWeekday: (weekday: number, style: 'weekday' | 'weekdayShort' | 'weekdayNarrow') => string;
  formatTime: (instant: Date | number | string) => string;
}

/** dateLanguageTag selects regional date order and clock, for example en-GB. */
export function createFormatter(
  locale: Locale,
  units: UnitSystem,
  dateLanguageTag: string = locale,
): Formatter {
  const lengthUnit = getDisplayUnit('length', units);

  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const format = getOrCreate(
      numberFormats,
      locale + JSON.stringify(options),
      () => new Intl.NumberFormat(locale, options),
    );
    return replaceNarrowSpaces(format.format(value));
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return formatWithOptions(value, { maximumFractionDigits });
  }

  function formatSigned(value: number, maximumFractionDigits = 0): string {
    const magnitude = formatNumber(Math.abs(value), maximumFractionDigits);
    if (magnitude === '0') return magnitude;
    return (value > 0 ? '+' : '−') + magnitude;
  }

  function appendUnit(text: string, unit: DisplayUnit): string {
    return text + NO_BREAK_SPACE + UNIT_LABELS[locale][unit];
  }

  function formatMeasurement(storedValue: number, unit: DisplayUnit): string {
    return appendUnit(formatNumber(toDisplayValue(storedValue, unit), 1), unit);
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    // new Date('YYYY-MM-DD') is UTC midnight.
    const format = getOrCreate(
      dateFormats,
      dateLanguageTag + style,
      () => new Intl.DateTimeFormat(dateLanguageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
    );
    const text = replaceNarrowSpaces(format.format(new Date(date)));
    // Intl omits the ordinal that French uses for the first day of a month.
    return locale === 'fr' ? text.replace(/\b1(?=\s)/, '1er') : text;
  }

  return {
    locale,
    units,
    formatNumber,
    formatSigned,
    formatDate,
    formatInput: (value) => formatWithOptions(value, { maximumFractionDigits: 2, useGrouping: false }),
    formatPercent: (percentage, maximumFractionDigits = 0) =>
      formatWithOptions(percentage / 100, { style: 'percent', maximumFractionDigits }),
    formatPrice: (amount, currency) => formatWithOptions(amount, { style: 'currency', currency }),
    getUnitLabel: (unit) => UNIT_LABELS[locale][unit],
    formatWeight: (weightKg) => formatMeasurement(weightKg, units),
    formatWeightChange: (changeKg) => appendUnit(formatSigned(toDisplayValue(changeKg, units), 1), units),
    formatLength: (lengthCm) => formatMeasurement(lengthCm, lengthUnit),
    formatHeight: (heightCm) => {
      if (units === 'kg') return formatMeasurement(heightCm, 'cm');
      const { feet, inches } = toFeetAndInches(heightCm);
      return `${feet}’${NO_BREAK_SPACE}${formatNumber(inches, 1)}”`;
    },
    formatClock: (totalSeconds) =>
      `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`,
    formatWeekday: (weekday, style) => formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    // Not cached: a formatter keeps the time zone in which it was created.
    formatTime: (instant) =>
      replaceNarrowSpaces(
        new Date(instant).toLocaleTimeString(dateLanguageTag, { hour: 'numeric', minute: '2-digit' }),
      ),
  };
}
