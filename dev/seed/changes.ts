import type { LocalDate } from '@aplomb/core';
import type { components } from '@aplomb/mobile/src/api/schema';
import dayjs from 'dayjs';

export type Schemas = components['schemas'];
export type Change = Schemas['SyncResponse']['changes'][number];

/** The UTC timestamp of an hour of date in the process's time zone. */
export function toTimestamp(date: LocalDate, hour: number): string {
  return dayjs(date).hour(hour).toISOString();
}

export function createRowVersion(id: string, updatedAt: string) {
  return { id, updatedAt, deletedAt: null };
}
