import ChartLine from 'lucide-react-native/icons/chart-line';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

const BENEFITS = [
  { name: 'plan', icon: CalendarDays },
  { name: 'sessions', icon: Timer },
  { name: 'progress', icon: ChartLine },
  { name: 'meals', icon: Utensils },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation('paywall');
  return (
    <Section title={t('benefits.title')} className="gap-1">
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`benefits.${name}.title`)}
          hint={t(`benefits.${name}.hint`)}
        />
      ))}
    </Section>
  );
}
