import type { Notifier, ScheduledNotification } from '@/services/notifier';

import { getOutcome } from './outcomes';

export interface FakeNotifier extends Notifier {
  /** The pending notifications, earliest first. */
  listScheduled(): ScheduledNotification[];
  /** Acts as if the user tapped the pending notification with this id. */
  openNotification(id: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const notificationsById = new Map<string, ScheduledNotification>();
  const listeners = new Set<(url: string) => void>();
  const getPermission = async () => getOutcome('notificationPermission');
  const listScheduled = () =>
    [...notificationsById.values()]
      .filter(({ timestamp }) => timestamp > Date.now())
      .sort((first, second) => first.timestamp - second.timestamp);

  return {
    requestPermission: getPermission,
    getPermission,
    schedule: async (notification) => void notificationsById.set(notification.id, notification),
    cancel: async (id) => void notificationsById.delete(id),
    cancelAll: async () => notificationsById.clear(),
    listScheduled,
    listScheduledIds: async () => listScheduled().map(({ id }) => id),
    canScheduleExactAlarms: async () => getOutcome('exactAlarms') === 'granted',
    requestExactAlarms: async () => undefined,
    subscribeToOpenedUrls(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openNotification(id) {
      const notification = notificationsById.get(id);
      if (!notification) throw new Error(`No pending notification has id ${id}`);
      notificationsById.delete(id);
      listeners.forEach((listener) => listener(notification.url));
    },
  };
}
