import { roundTo, type Range } from './numbers';

export const UNIT_SYSTEMS = ['kg', 'lb'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Weights are stored in kg and lengths in cm. */
export type Quantity = 'weight' | 'length';
export type DisplayUnit = 'kg' | 'lb' | 'cm' | 'in';

export const INCHES_PER_FOOT = 12;

const STORED_UNITS_PER_DISPLAY_UNIT: Record<DisplayUnit, number> = { kg: 1, lb: 0.45359237, cm: 1, in: 2.54 };

export function getDisplayUnit(quantity: Quantity, units: UnitSystem): DisplayUnit {
  if (quantity === 'weight') return units;
  return units === 'kg' ? 'cm' : 'in';
}

export function toStoredValue(displayValue: number, unit: DisplayUnit): number {
  return displayValue * STORED_UNITS_PER_DISPLAY_UNIT[unit];
}

/** Rounded to one decimal. */
export function toDisplayValue(storedValue: number, unit: DisplayUnit): number {
  return roundTo(storedValue / STORED_UNITS_PER_DISPLAY_UNIT[unit], 1);
}

/** Rounded inwards to one decimal, so that both displayed bounds are valid input. */
export function toDisplayRange(storedRange: Range, unit: DisplayUnit): Range {
  const factor = STORED_UNITS_PER_DISPLAY_UNIT[unit];
  return {
    min: Math.ceil((storedRange.min / factor) * 10) / 10,
    max: Math.floor((storedRange.max / factor) * 10) / 10,
  };
}

export function toFeetAndInches(lengthCm: number): { feet: number; inches: number } {
  const totalInches = toDisplayValue(lengthCm, 'in');
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return { feet, inches: roundTo(totalInches - feet * INCHES_PER_FOOT, 1) };
}
