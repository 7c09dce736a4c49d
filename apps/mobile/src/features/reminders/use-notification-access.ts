import { useEffect, useState } from 'react';

import { useDeviceSettings } from '@/hooks/use-device-settings';
import { useResumeCount } from '@/hooks/use-resume-count';
import type { NotificationPermission } from '@/services/notifier';
import { useServices } from '@/services/services';

interface NotificationAccess {
  permission: NotificationPermission;
  canScheduleExactAlarms: boolean;
}

/** What the system allows, read again after its dialog and on resume. Null until the first answer. */
export function useNotificationAccess(): NotificationAccess | null {
  const { notifier } = useServices();
  const promptResult = useDeviceSettings((settings) => settings.notifPermission);
  const resumeCount = useResumeCount();
  const [access, setAccess] = useState<NotificationAccess | null>(null);

  useEffect(() => {
    void Promise.all([notifier.getPermission(), notifier.canScheduleExactAlarms()]).then(
      ([permission, canScheduleExactAlarms]) => setAccess({ permission, canScheduleExactAlarms }),
    );
  }, [notifier, promptResult, resumeCount]);

  return access;
}
