import { toLocalDate, type LocalDate } from '@aplomb/core';
import { useClock } from './use-clock';

export function useToday(): LocalDate {
  return useClock(toLocalDate);
}
