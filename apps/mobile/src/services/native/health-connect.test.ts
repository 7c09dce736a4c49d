import * as healthConnect from 'react-native-health-connect';

import { createHealthConnectActivity } from './health-connect';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(healthConnect);
const activity = createHealthConnectActivity();

const READ_STEPS = { accessType: 'read', recordType: 'Steps' } as const;
const READ_CALORIES = { accessType: 'read', recordType: 'ActiveCaloriesBurned' } as const;
const PERIOD = { startTime: '2027-01-11T00:00', endTime: '2027-01-12T00:00' };
const STEP_GROUP: healthConnect.AggregationGroupResult<'Steps'> = {
  ...PERIOD,
  result: { COUNT_TOTAL: 4000, dataOrigins: ['com.example.phone', 'com.example.watch'] },
};
const ENERGY_GROUP: healthConnect.AggregationGroupResult<'ActiveCaloriesBurned'> = {
  ...PERIOD,
  result: {
    ACTIVE_CALORIES_TOTAL: {
      inKilocalories: 150,
      inCalories: 150_000,
      inJoules: 627_600,
      inKilojoules: 627.6,
    },
    dataOrigins: ['com.example.phone', 'com.example.watch'],
  },
};

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE);
  library.initialize.mockResolvedValue(true);
  library.getGrantedPermissions.mockResolvedValue([READ_STEPS, READ_CALORIES]);
  library.aggregateGroupByPeriod.mockResolvedValueOnce([STEP_GROUP]).mockResolvedValueOnce([ENERGY_GROUP]);
});

describe('Health Connect adapter', () => {
  it('reports unavailable when Health Connect is missing', async () => {
    library.getSdkStatus.mockResolvedValue(healthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE);

    expect(await activity.requestPermission()).toBe('unavailable');
  });

  it('requests read access to steps and active calories only', async () => {
    expect(await activity.requestPermission()).toBe('granted');
    expect(library.requestPermission).toHaveBeenCalledWith([READ_STEPS, READ_CALORIES]);
  });

  it('reports denied when no record type is readable', async () => {
    library.getGrantedPermissions.mockResolvedValue([]);

    expect(await activity.requestPermission()).toBe('denied');
  });

  it('aggregates by day between local midnights', async () => {
    await activity.readDays('2027-01-10', '2027-01-11');

    expect(library.aggregateGroupByPeriod).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: new Date(2027, 0, 10).toISOString(),
        endTime: new Date(2027, 0, 12).toISOString(),
      },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
  });

  it('returns the aggregate of a phone and a watch as one day', async () => {
    expect(await activity.readDays('2027-01-10', '2027-01-11')).toEqual([
      { date: '2027-01-11', steps: 4000, activeKcal: 150 },
    ]);
  });

  it('reads steps when only steps are granted', async () => {
    library.getGrantedPermissions.mockResolvedValue([READ_STEPS]);

    expect(await activity.readDays('2027-01-10', '2027-01-11')).toEqual([
      { date: '2027-01-11', steps: 4000, activeKcal: 0 },
    ]);
  });
});
