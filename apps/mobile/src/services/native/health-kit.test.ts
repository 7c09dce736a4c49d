import * as healthKit from '@kingstinct/react-native-healthkit';

import { createHealthKitActivity } from './health-kit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const library = jest.mocked(healthKit);
const activity = createHealthKitActivity();

function createStatistics(dayOfMonth: number, quantity: number): healthKit.QueryStatisticsResponse {
  return { startDate: new Date(2027, 0, dayOfMonth), sumQuantity: { quantity, unit: 'count' }, sources: [] };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailableAsync.mockResolvedValue(true);
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
});

describe('HealthKit adapter', () => {
  it('reports unavailable on a device without health data', async () => {
    library.isHealthDataAvailableAsync.mockResolvedValue(false);

    expect(await activity.requestPermission()).toBe('unavailable');
  });

  it('reads the permission without showing the dialog', async () => {
    library.getRequestStatusForAuthorization.mockResolvedValue(
      healthKit.AuthorizationRequestStatus.shouldRequest,
    );

    expect(await activity.getPermission()).toBe('undetermined');
    expect(library.requestAuthorization).not.toHaveBeenCalled();
  });

  it('requests read access to steps and active energy only', async () => {
    library.getRequestStatusForAuthorization.mockResolvedValue(
      healthKit.AuthorizationRequestStatus.unnecessary,
    );

    expect(await activity.requestPermission()).toBe('granted');
    expect(library.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKQuantityTypeIdentifierStepCount', 'HKQuantityTypeIdentifierActiveEnergyBurned'],
    });
  });

  it('queries daily sums between local midnights', async () => {
    await activity.readDays('2027-01-10', '2027-01-11');

    expect(library.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierActiveEnergyBurned',
      ['cumulativeSum'],
      new Date(2027, 0, 10),
      { day: 1 },
      {
        unit: 'kcal',
        filter: { date: { startDate: new Date(2027, 0, 10), endDate: new Date(2027, 0, 12) } },
      },
    );
  });

  it('returns one day from the step and energy statistics', async () => {
    library.queryStatisticsCollectionForQuantity
      .mockResolvedValueOnce([createStatistics(11, 4000)])
      .mockResolvedValueOnce([createStatistics(11, 151.6)]);

    expect(await activity.readDays('2027-01-10', '2027-01-11')).toEqual([
      { date: '2027-01-11', steps: 4000, activeKcal: 152 },
    ]);
  });

  it('drops the incomplete day before the range', async () => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValueOnce([createStatistics(9, 35)]);

    expect(await activity.readDays('2027-01-10', '2027-01-11')).toEqual([]);
  });
});
