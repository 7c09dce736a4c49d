import type { LocalTime } from '@aplomb/core';

import { useFormat } from '@/i18n/use-format';

// Any date without a daylight saving change.
const REFERENCE_DATE = '2023-01-15';

/** Formats HH:mm with the 12-hour or 24-hour clock of the user's region. */
export function useFormatLocalTime(): (time: LocalTime) => string {
  const { formatTime } = useFormat();
  return (time) => formatTime(`${REFERENCE_DATE}T${time}:00`);
}
