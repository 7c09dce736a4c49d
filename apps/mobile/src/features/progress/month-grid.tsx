import { getMonthStart, listMonthWeeks, WEEKDAYS_FROM_MONDAY, type LocalDate } from '@aplomb/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSessionName } from '@/features/plan/use-session-name';
import type { DaySummary } from '@/features/training/day-summaries';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { CalendarDay } from './calendar-day';
import { listDayLinks, type DayLink } from './day-links';

interface MonthGridProps {
  monthStart: LocalDate;
  days: readonly DaySummary[];
}

export function MonthGrid({ monthStart, days }: MonthGridProps): ReactNode {
  const { t } = useTranslation(['progress', 'plan']);
  const { formatDate, formatWeekday } = useFormat();
  const getSessionName = useSessionName();
  const today = useToday();
  const [sheet, setSheet] = useState<{ date: LocalDate; links: DayLink[]; isOpen: boolean } | null>(null);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const closeSheet = () => setSheet(sheet && { ...sheet, isOpen: false });

  function renderDay(date: LocalDate): ReactNode {
    if (getMonthStart(date) !== monthStart) return <View key={date} className="flex-1 p-0.5" />;
    const day = daysByDate.get(date);
    const links = day ? listDayLinks(day) : [];
    const [firstLink] = links;
    return (
      <CalendarDay
        key={date}
        date={date}
        status={day?.status}
        isToday={date === today}
        hasExtraSession={links.some(({ kind }) => kind === 'extra')}
        onPress={
          firstLink &&
          (() => (links.length > 1 ? setSheet({ date, links, isOpen: true }) : router.push(firstLink.href)))
        }
      />
    );
  }

  return (
    <View className="-mx-0.5">
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Text key={weekday} variant="overline" className="flex-1 text-center tracking-[0px]">
            {formatWeekday(weekday, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {listMonthWeeks(monthStart).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
      {sheet && (
        <Sheet isOpen={sheet.isOpen} onClose={closeSheet} title={formatDate(sheet.date, 'full')}>
          <View>
            {sheet.links.map(({ kind, nameKey, href }) => (
              <ListRow
                key={href}
                title={nameKey === undefined ? t('plan:unnamedSession') : getSessionName(nameKey)}
                hint={t(`calendar.link.${kind}`)}
                onPress={() => {
                  closeSheet();
                  router.push(href);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
