import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** A later class replaces an earlier one that sets the same property. */
export function mergeClasses(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}
