import { countDaysBetween, listDates } from '@aplomb/core';

import type { Activity, ActivityPermission } from '@/services/activity';

import { createActivityDay } from '../seed/activity-days';
import { getOutcome } from './outcomes';

async function getPermission(): Promise<ActivityPermission> {
  const outcome = getOutcome('activity');
  return outcome === 'empty' ? 'granted' : outcome;
}

/** The `empty` outcome grants access and returns no days, as iOS does after a read denial. */
export function createFakeActivity(): Activity {
  return {
    getPermission,
    requestPermission: getPermission,

    async readDays(startDate, endDate) {
      if (getOutcome('activity') !== 'granted') return [];
      return listDates(startDate, countDaysBetween(startDate, endDate) + 1).map(createActivityDay);
    },

    async openSettings() {},
  };
}
