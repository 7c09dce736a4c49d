import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { DaySummary } from '@/features/training/day-summaries';
import { useStartSession } from '@/features/training/use-start-session';
import { toTrainingDay } from './home-state';
import { TrainingDayRow } from './training-day-row';

const MISSED_COUNT = 2;
const UPCOMING_COUNT = 3;

export function ExtraSessionButton({ days }: { days: readonly DaySummary[] }): ReactNode {
  const { t } = useTranslation(['home', 'plan']);
  const { startSession, isPending } = useStartSession();
  const [isOpen, setIsOpen] = useState(false);
  const choices = [
    ...days.filter(({ status }) => status === 'missed').slice(-MISSED_COUNT),
    ...days.filter(({ status }) => status === 'pending').slice(0, UPCOMING_COUNT),
  ];
  if (choices.length === 0) return null;

  return (
    <>
      <Button
        label={t('extra.action')}
        icon={Plus}
        variant="tinted"
        size="small"
        isBusy={isPending}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('extra.title')}>
        <Text tone="muted">{t('extra.message')}</Text>
        <View>
          {choices.map((summary) => {
            const day = toTrainingDay(summary);
            if (!day) return null;
            return (
              <TrainingDayRow
                key={day.id}
                day={day}
                prefix={t(`plan:status.${summary.status}`)}
                onPress={() => {
                  setIsOpen(false);
                  startSession(day);
                }}
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
