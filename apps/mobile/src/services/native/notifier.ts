import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { NotificationPermission, Notifier, ScheduledNotification } from '../notifier';

// Android never raises the importance of an existing channel: a change needs a new id.
const CHANNELS = {
  reminders: { id: 'reminders-v1', importance: AndroidImportance.DEFAULT },
  restTimer: { id: 'rest-timer-v1', importance: AndroidImportance.HIGH },
};

// The drawable that plugins/with-notifee.js adds to the Android project.
const SMALL_ICON = 'ic_notification';

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return Platform.OS === 'ios' || android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotification({ id, channel, title, body, timestamp, url }: ScheduledNotification) {
  // Android drops a notification whose channel is missing. Creating it again only updates its translated name.
  const channelId = await notifee.createChannel({
    ...CHANNELS[channel],
    name: i18n.t(`channels.${channel}`, { ns: 'reminders' }),
    sound: 'default',
    visibility: AndroidVisibility.PUBLIC,
  });
  // Notifee drops an exact alarm when the permission is missing.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // Checked after the last await, because Notifee throws on a timestamp that has passed.
  if (timestamp <= Date.now()) return;

  const isShownInForeground = channel === 'reminders';
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { url },
      android: { channelId, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
      ios: {
        sound: 'default',
        foregroundPresentationOptions: {
          banner: isShownInForeground,
          list: isShownInForeground,
          sound: isShownInForeground,
        },
      },
    },
    { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } },
  );
}

/** Call it from the entry file: Notifee needs its background handler before the first render. */
export function createNativeNotifier(): Notifier {
  let listener: ((url: string) => void) | null = null;
  let pendingUrl: string | null = null;
  let hasTapEvent = false;

  function reportTap(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url !== 'string') return;
    if (listener) listener(url);
    else pendingUrl = url;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type !== EventType.PRESS) return;
    hasTapEvent = true;
    reportTap(detail.notification);
  }

  // iOS always sends an event for the tap that launched the app. Android may send it before any listener exists.
  async function reportLaunchTap(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (!hasTapEvent) reportTap(initial?.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    schedule: scheduleNotification,
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    canScheduleExactAlarms,
    requestExactAlarms: () => notifee.openAlarmPermissionSettings(),
    subscribeToOpenedUrls(newListener) {
      listener = newListener;
      if (pendingUrl) newListener(pendingUrl);
      pendingUrl = null;
      if (Platform.OS === 'android') void reportLaunchTap();
      return () => {
        listener = null;
      };
    },
  };
}
