import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import { useSessionName } from '@/features/plan/use-session-name';
import { useFormat } from '@/i18n/use-format';
import type { TrainingDay } from './home-state';

interface TrainingDayRowProps {
  day: TrainingDay;
  /** Shown before the date. */
  prefix: string;
  onPress: () => void;
  className?: string;
}

export function TrainingDayRow({ day, prefix, ...props }: TrainingDayRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getSessionName = useSessionName();
  const { nameKey, estimatedMinutes, items } = day.template;
  return (
    <ListRow
      title={getSessionName(nameKey)}
      hint={`${prefix} · ${formatDate(day.date, 'weekday')} · ${t('minutes', { count: estimatedMinutes })}`}
      left={items[0] && <ExercisePoster exerciseId={items[0].exerciseId} className="w-16" />}
      {...props}
    />
  );
}
