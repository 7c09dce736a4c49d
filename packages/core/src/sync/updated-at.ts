/**
 * The later of nowMs and previousUpdatedAt plus 1 ms, so that an edit beats the version that it was made on
 * even when the phone's clock is slow.
 */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, nowMs: number): string {
  const previousMs = Date.parse(previousUpdatedAt ?? '');
  return new Date(Number.isNaN(previousMs) ? nowMs : Math.max(nowMs, previousMs + 1)).toISOString();
}
