import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';

export type WeekChoice = 'current' | 'next';

export function resolveWeekStart(week: WeekChoice, today: LocalDate): LocalDate {
  return addDays(getWeekStart(today), week === 'next' ? DAYS_PER_WEEK : 0);
}

export function WeekSelector(props: { value: WeekChoice; onChange: (week: WeekChoice) => void }): ReactNode {
  const { t } = useTranslation('nutrition');
  return (
    <SegmentedControl<WeekChoice>
      label={t('weeks.label')}
      options={[
        { value: 'current', label: t('weeks.current') },
        { value: 'next', label: t('weeks.next') },
      ]}
      {...props}
    />
  );
}
