import { addDays, mergeDailyTotals, toLocalDate, type DailyTotal, type LocalDate } from '@aplomb/core';
import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import dayjs from 'dayjs';
import { Linking } from 'react-native';

import type { Activity, ActivityPermission } from '../activity';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const AUTHORIZATION_REQUEST = { toRead: [STEP_COUNT, ACTIVE_ENERGY] } as const;
const UNIT_BY_IDENTIFIER = { [STEP_COUNT]: 'count', [ACTIVE_ENERGY]: 'kcal' } as const;
const HEALTH_APP_URL = 'x-apple-health://';

async function getPermission(): Promise<ActivityPermission> {
  if (!(await isHealthDataAvailableAsync())) return 'unavailable';
  const status = await getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

/** A statistics query counts overlapping phone and watch samples once, unlike a sum of samples. */
async function queryDailyTotals(
  identifier: keyof typeof UNIT_BY_IDENTIFIER,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyTotal[]> {
  const startTime = dayjs(startDate).toDate();
  const endTime = dayjs(addDays(endDate, 1)).toDate();
  const statistics = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    startTime,
    { day: 1 },
    { unit: UNIT_BY_IDENTIFIER[identifier], filter: { date: { startDate: startTime, endDate: endTime } } },
  );
  // A sample that spans midnight at either end of the range adds an incomplete day outside it.
  return statistics
    .flatMap((day) =>
      day.startDate && day.sumQuantity
        ? [{ date: toLocalDate(day.startDate), value: day.sumQuantity.quantity }]
        : [],
    )
    .filter(({ date }) => date >= startDate && date <= endDate);
}

export function createHealthKitActivity(): Activity {
  return {
    getPermission,

    async requestPermission() {
      if (!(await isHealthDataAvailableAsync())) return 'unavailable';
      await requestAuthorization(AUTHORIZATION_REQUEST);
      return getPermission();
    },

    async readDays(startDate, endDate) {
      const [steps, activeKcal] = await Promise.all([
        queryDailyTotals(STEP_COUNT, startDate, endDate),
        queryDailyTotals(ACTIVE_ENERGY, startDate, endDate),
      ]);
      return mergeDailyTotals({ steps, activeKcal });
    },

    async openSettings() {
      await Linking.openURL(HEALTH_APP_URL);
    },
  };
}
