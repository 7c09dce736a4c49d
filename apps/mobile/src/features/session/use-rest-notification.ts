import { getSessionStep, type SessionState } from '@aplomb/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createTaskQueue } from '@/db/task-queue';
import { useExerciseText } from '@/features/training/use-exercise-text';
import { useFormatAmount } from '@/features/training/use-format-amount';
import { usePreferences } from '@/hooks/use-preferences';
import { useServices } from '@/services/services';

export const REST_NOTIFICATION_ID = 'rest-timer';
// With the player on screen, the rest ends first and cancels the notification, so the trainee gets one signal.
const NOTIFICATION_DELAY_MS = 1000;

// Scheduling takes several native calls, which a later cancel must not overtake.
const enqueueTask = createTaskQueue();

/** Keeps one notification scheduled for the end of session's rest, and none at any other time. */
export function useRestNotification(session: SessionState | null): void {
  const { t } = useTranslation('session');
  const { notifier } = useServices();
  const { notificationsEnabled } = usePreferences();
  const getText = useExerciseText();
  const formatAmount = useFormatAmount();

  const step = session && getSessionStep(session);
  const restStep = notificationsEnabled && step?.kind === 'rest' ? step : null;
  const endsAt = restStep?.rest.endsAt;
  const title = t('notification.title');
  const body =
    restStep &&
    t('notification.body', {
      name: getText(restStep.set.exerciseId).name,
      amount: formatAmount(restStep.set.target, restStep.set.exerciseId),
    });

  useEffect(() => {
    if (endsAt === undefined || body === null) return;
    const timestamp = endsAt + NOTIFICATION_DELAY_MS;
    // The rest timer works without its notification, so a failure is not shown.
    enqueueTask(() =>
      notifier.schedule({
        id: REST_NOTIFICATION_ID,
        channel: 'restTimer',
        title,
        body,
        timestamp,
        url: '/session',
      }),
    ).catch(() => undefined);
    return () => void enqueueTask(() => notifier.cancel(REST_NOTIFICATION_ID)).catch(() => undefined);
  }, [notifier, endsAt, title, body]);
}
