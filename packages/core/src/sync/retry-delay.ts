const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/**
 * Exponential back-off for failureCount consecutive failures (1 or more). jitter, from 0 to 1, selects a delay
 * in the upper half of the interval, so that phones do not all retry together after an outage.
 */
export function calculateRetryDelayMs(failureCount: number, jitter: number): number {
  const intervalMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((intervalMs * (1 + jitter)) / 2);
}
