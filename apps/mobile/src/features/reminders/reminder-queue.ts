import { createTaskQueue } from '@/db/task-queue';
import type { Notifier, ScheduledNotification } from '@/services/notifier';

/** Tells reminders from the rest timer's notification, which a refill must leave alone. */
export const REMINDER_ID_PREFIX = 'reminder-';

// A refill takes many native calls. Without the queue, its last ones could follow a later cancellation.
const enqueueTask = createTaskQueue();

/** Makes reminders the only pending reminders. */
export function replaceReminders(
  notifier: Notifier,
  reminders: readonly ScheduledNotification[],
): Promise<void> {
  return enqueueTask(async () => {
    const currentIds = new Set(reminders.map(({ id }) => id));
    const obsoleteIds = (await notifier.listScheduledIds()).filter(
      (id) => id.startsWith(REMINDER_ID_PREFIX) && !currentIds.has(id),
    );
    for (const id of obsoleteIds) await notifier.cancel(id);
    // Unchanged ones are scheduled again too, because a force-stop on Android erases their alarms.
    for (const reminder of reminders) await notifier.schedule(reminder);
  });
}

export function cancelAllNotifications(notifier: Notifier): Promise<void> {
  return enqueueTask(() => notifier.cancelAll());
}
