import { planReminders, type LocalTime } from '@aplomb/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionName } from '@/features/plan/use-session-name';
import { useLocalQuery } from '@/hooks/use-local-query';
import { usePreferences } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';
import type { ScheduledNotification } from '@/services/notifier';
import { useServices } from '@/services/services';

import { cancelAllNotifications, REMINDER_ID_PREFIX, replaceReminders } from './reminder-queue';
import { readReminderSources, REMINDER_SOURCE_TABLES, type ReminderSources } from './reminder-sources';
import { useNotificationAccess } from './use-notification-access';

function createNotifications(
  { templatesByDate, checkInDueDate, lastDate }: ReminderSources,
  reminderTime: LocalTime,
  t: TFunction<'reminders'>,
  getSessionName: (nameKey: string) => string,
): ScheduledNotification[] {
  const trainingDates = Object.keys(templatesByDate);
  const reminders = planReminders({
    nowMs: Date.now(),
    reminderTime,
    trainingDates,
    checkInDueDate,
    lastDate,
  });

  return reminders.map(({ kind, date, timestamp }) => {
    const template = kind === 'training' ? templatesByDate[date] : undefined;
    const content = template
      ? {
          title: t('training.title', { name: getSessionName(template.nameKey) }),
          body: t('training.body', { minutes: template.estimatedMinutes }),
          url: '/',
        }
      : { title: t('checkIn.title'), body: t('checkIn.body'), url: '/check-in' };
    return { id: `${REMINDER_ID_PREFIX}${kind}-${date}`, channel: 'reminders', timestamp, ...content };
  });
}

/** Keeps the pending reminders in step with the plan, the logs and the preferences, and opens tapped notifications. */
export function useReminderMaintenance(): void {
  const { notifier } = useServices();
  const { t } = useTranslation('reminders');
  const getSessionName = useSessionName();
  const { notificationsEnabled, reminderTime } = usePreferences();
  // A new object on each resume, which refills the reminders in the current time zone.
  const access = useNotificationAccess();
  const today = useToday();
  const { data: sources } = useLocalQuery({
    key: ['reminderSources', today],
    tables: REMINDER_SOURCE_TABLES,
    read: (database) => readReminderSources(database, today),
  });

  useEffect(() => {
    if (!notificationsEnabled) {
      void cancelAllNotifications(notifier);
    } else if (access?.permission === 'granted' && sources !== undefined) {
      void replaceReminders(
        notifier,
        sources ? createNotifications(sources, reminderTime, t, getSessionName) : [],
      );
    }
  }, [notifier, notificationsEnabled, access, sources, reminderTime, t, getSessionName]);

  useEffect(() => notifier.subscribeToOpenedUrls((url) => router.navigate(url)), [notifier]);
}
