const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** A wall-clock time, formatted as HH:mm. */
export type LocalTime = string;

function parseLocalTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Wraps around midnight in both directions. */
export function addMinutes(time: LocalTime, minuteCount: number): LocalTime {
  const { hour, minute } = parseLocalTime(time);
  const total =
    (hour * MINUTES_PER_HOUR + minute + (minuteCount % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const parts = [Math.floor(total / MINUTES_PER_HOUR), total % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
