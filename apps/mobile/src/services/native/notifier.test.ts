import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type { ScheduledNotification } from '../notifier';
import { createNativeNotifier } from './notifier';

// Only the native module is replaced, so Notifee's own JavaScript validates every call.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    cancelAllNotifications: jest.fn(async () => undefined),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const itOnAndroid = Platform.OS === 'android' ? it : it.skip;
const tappedNotification = { id: 'reminder-checkIn-2027-01-11', data: { url: '/check-in' } };

function createReminder(overrides: Partial<ScheduledNotification> = {}): ScheduledNotification {
  const timestamp = Date.now() + 3_600_000;
  return {
    id: 'reminder-1',
    channel: 'reminders',
    title: 'Title',
    body: 'Body',
    timestamp,
    url: '/',
    ...overrides,
  };
}

function setSystemSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
    ios: {},
  });
}

function emitEvent(type: EventType): void {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification: tappedNotification },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setSystemSettings(AuthorizationStatus.AUTHORIZED);
  nativeModule.getInitialNotification.mockResolvedValue(null);
});

describe('schedule', () => {
  it('creates a timestamp trigger that carries the URL', async () => {
    const reminder = createReminder({ url: '/check-in' });

    await createNativeNotifier().schedule(reminder);

    expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
      [
        { id: 'reminder-1', title: 'Title', body: 'Body', data: { url: '/check-in' } },
        { timestamp: reminder.timestamp },
      ],
    ]);
  });

  it('ignores a timestamp in the past', async () => {
    await createNativeNotifier().schedule(createReminder({ timestamp: Date.now() - 1 }));

    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  itOnAndroid('creates the channel that the notification names', async () => {
    await createNativeNotifier().schedule(createReminder({ channel: 'restTimer' }));

    expect(nativeModule.createChannel.mock.calls).toMatchObject([
      [{ id: 'rest-timer-v1', name: 'Rest timer' }],
    ]);
    expect(nativeModule.createTriggerNotification.mock.lastCall[0].android.channelId).toBe('rest-timer-v1');
  });

  itOnAndroid.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('uses an exact alarm only when the system allows it (setting %i)', async (alarm, expectedType) => {
    setSystemSettings(AuthorizationStatus.AUTHORIZED, alarm);

    await createNativeNotifier().schedule(createReminder());

    expect(nativeModule.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({
      type: expectedType,
    });
  });
});

describe('cancelAll', () => {
  it('cancels pending and displayed notifications', async () => {
    await createNativeNotifier().cancelAll();

    expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('getPermission', () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps status %i to %s', async (status, expected) => {
    setSystemSettings(status);

    expect(await createNativeNotifier().getPermission()).toBe(expected);
  });
});

describe('subscribeToOpenedUrls', () => {
  it('reports a tap but not a delivery', () => {
    const listener = jest.fn();
    createNativeNotifier().subscribeToOpenedUrls(listener);

    emitEvent(EventType.DELIVERED);
    emitEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([['/check-in']]);
  });

  it('reports a background tap that preceded the subscription, once', async () => {
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
    nativeModule.getInitialNotification.mockResolvedValue({ notification: tappedNotification });
    const notifier = createNativeNotifier();
    await onBackgroundEvent.mock.lastCall?.[0]({
      type: EventType.PRESS,
      detail: { notification: tappedNotification },
    });
    const listener = jest.fn();

    notifier.subscribeToOpenedUrls(listener);
    notifier.subscribeToOpenedUrls(listener);
    await notifier.getPermission();

    expect(listener.mock.calls).toEqual([['/check-in']]);
  });

  itOnAndroid('reports the tap that launched the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({ notification: tappedNotification });
    const listener = jest.fn();

    createNativeNotifier().subscribeToOpenedUrls(listener);

    await waitFor(() => expect(listener.mock.calls).toEqual([['/check-in']]));
  });
});
