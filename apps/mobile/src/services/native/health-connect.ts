import { addDays, mergeDailyTotals, type LocalDate } from '@aplomb/core';
import dayjs from 'dayjs';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { Activity, ActivityPermission } from '../activity';

const RECORD_TYPES = ['Steps', 'ActiveCaloriesBurned'] as const;
type RecordType = (typeof RECORD_TYPES)[number];

/** Returns false when Health Connect is missing or needs an update. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
}

async function listReadableRecordTypes(): Promise<RecordType[]> {
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter((recordType) =>
    permissions.some(
      (permission) => permission.accessType === 'read' && permission.recordType === recordType,
    ),
  );
}

async function getPermission(): Promise<ActivityPermission> {
  if (!(await initializeClient())) return 'unavailable';
  return (await listReadableRecordTypes()).length > 0 ? 'granted' : 'denied';
}

/** An aggregate counts overlapping phone and watch records once, unlike a sum of records. */
async function aggregateByDay<Type extends RecordType>(
  recordType: Type,
  startDate: LocalDate,
  endDate: LocalDate,
) {
  const groups = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: {
      operator: 'between',
      startTime: dayjs(startDate).toISOString(),
      endTime: dayjs(addDays(endDate, 1)).toISOString(),
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // A group's startTime is a local date-time without an offset, such as 2027-01-11T00:00.
  return groups.map(({ startTime, result }) => ({ date: startTime.slice(0, 10), result }));
}

export function createHealthConnectActivity(): Activity {
  return {
    getPermission,

    async requestPermission() {
      if (!(await initializeClient())) return 'unavailable';
      await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
      return getPermission();
    },

    async readDays(startDate, endDate) {
      // The user can grant one record type alone, and reading the other would throw.
      const readableTypes = await listReadableRecordTypes();
      const [stepGroups, energyGroups] = await Promise.all([
        readableTypes.includes('Steps') ? aggregateByDay('Steps', startDate, endDate) : [],
        readableTypes.includes('ActiveCaloriesBurned')
          ? aggregateByDay('ActiveCaloriesBurned', startDate, endDate)
          : [],
      ]);
      return mergeDailyTotals({
        steps: stepGroups.map(({ date, result }) => ({ date, value: result.COUNT_TOTAL })),
        activeKcal: energyGroups.map(({ date, result }) => ({
          date,
          value: result.ACTIVE_CALORIES_TOTAL.inKilocalories,
        })),
      });
    },

    async openSettings() {
      openHealthConnectSettings();
    },
  };
}
