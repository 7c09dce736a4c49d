import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/features/paywall/use-access';
import { useSessionInProgress } from '@/features/training/use-session-in-progress';
import { useStartSession } from '@/features/training/use-start-session';
import { useToday } from '@/hooks/use-today';

import type { PlanDaySummary } from './use-plan-day';

function useDayAction({ date, status }: PlanDaySummary) {
  const today = useToday();
  const { isEntitled } = useAccess();
  const { data: sessionInProgress } = useSessionInProgress();
  if (sessionInProgress) return 'resume';
  if (!isEntitled) return 'unlock';
  if (date !== today || status === 'done') return 'extra';
  return status === 'partial' ? 'redo' : 'start';
}

export function StartDayButton({ day }: { day: PlanDaySummary }): ReactNode {
  const { t } = useTranslation('plan');
  const { startSession, isPending } = useStartSession();
  const action = useDayAction(day);
  return (
    <>
      <Button
        label={t(`day.action.${action}`)}
        variant={action === 'extra' ? 'tinted' : 'primary'}
        isBusy={isPending}
        onPress={() => startSession(day.planDay)}
      />
      {action === 'extra' && (
        <Text variant="hint" className="pt-1 text-center">
          {t('day.extraHint')}
        </Text>
      )}
    </>
  );
}
