import type { ScheduledNotification } from '@/services/notifier';

import { createFakeNotifier } from '../../../../../dev/fakes/notifier';
import { cancelAllNotifications, replaceReminders } from './reminder-queue';

function createNotification(id: string): ScheduledNotification {
  return {
    id,
    channel: 'reminders',
    title: 'Title',
    body: 'Body',
    timestamp: Date.now() + 3_600_000,
    url: '/',
  };
}

describe('replaceReminders', () => {
  it('cancels the reminders that are no longer listed', async () => {
    const notifier = createFakeNotifier();
    await replaceReminders(notifier, [createNotification('reminder-1'), createNotification('reminder-2')]);

    await replaceReminders(notifier, [createNotification('reminder-2')]);

    expect(await notifier.listScheduledIds()).toEqual(['reminder-2']);
  });

  it('keeps the rest timer’s notification', async () => {
    const notifier = createFakeNotifier();
    await notifier.schedule(createNotification('rest-timer'));

    await replaceReminders(notifier, []);

    expect(await notifier.listScheduledIds()).toEqual(['rest-timer']);
  });
});

describe('cancelAllNotifications', () => {
  it('also cancels the reminders of a refill that is still running', async () => {
    const notifier = createFakeNotifier();

    await Promise.all([
      replaceReminders(notifier, [createNotification('reminder-1')]),
      cancelAllNotifications(notifier),
    ]);

    expect(await notifier.listScheduledIds()).toEqual([]);
  });
});
