import type { ActivityDay, LocalDate } from '@aplomb/core';

/**
 * HealthKit hides a read denial, so iOS reports `granted` once its dialog has been answered.
 * Health Connect does not tell whether its dialog was ever shown, so Android never reports `undetermined`.
 */
export type ActivityPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable';

/** Read-only access to the steps and active calories in the phone's health store. */
export interface Activity {
  getPermission(): Promise<ActivityPermission>;
  /** Shows the system dialog. */
  requestPermission(): Promise<ActivityPermission>;
  /** Daily totals from startDate to endDate inclusive, without the days that have no data. Requires `granted`. */
  readDays(startDate: LocalDate, endDate: LocalDate): Promise<ActivityDay[]>;
  /** Opens the system screen where the permission can be changed. */
  openSettings(): Promise<void>;
}
