import { getExerciseText } from '@aplomb/catalog';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type LucideIcon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text, type Tone } from '@/components/ui/text';
import type { Adaptation } from '@/db/schema/plans';
import { useActivePlan } from '@/hooks/use-plans';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { getCurrentWeekIndex } from './plan-weeks';

const VISIBLE_CHANGE_COUNT = 2;

const APPEARANCES: Record<Adaptation['kind'], { icon: LucideIcon; tone: Tone; rank: number }> = {
  raised: { icon: ArrowUp, tone: 'accent', rank: 0 },
  lowered: { icon: ArrowDown, tone: 'warning', rank: 1 },
  setAdded: { icon: Plus, tone: 'accent', rank: 2 },
  repeated: { icon: Repeat, tone: 'muted', rank: 3 },
  skipped: { icon: Repeat, tone: 'muted', rank: 4 },
  weekRepeated: { icon: Repeat, tone: 'muted', rank: 4 },
};

function AdaptationList({ adaptations }: { adaptations: readonly Adaptation[] }): ReactNode {
  const { t } = useTranslation('plan');
  const { locale } = useFormat();
  const getName = (exerciseId: string | null) => exerciseId && getExerciseText(exerciseId, locale).name;
  return adaptations.map(({ kind, exerciseId, nextExerciseId }) => (
    <View key={exerciseId ?? kind} className="flex-row gap-3">
      <Icon icon={APPEARANCES[kind].icon} tone={APPEARANCES[kind].tone} size={18} />
      <Text variant="secondary" tone="foreground" className="flex-1">
        {t(`adaptation.kind.${kind}`, {
          exercise: getName(exerciseId),
          nextExercise: getName(nextExerciseId),
        })}
      </Text>
    </View>
  ));
}

/** What the weekly adaptation changed in the current week, and why. Renders nothing without a change. */
export function AdaptationNotice(): ReactNode {
  const { t } = useTranslation('plan');
  const today = useToday();
  const { data: plan } = useActivePlan();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!plan || today > plan.endDate) return null;

  const weekIndex = getCurrentWeekIndex(plan, today);
  const adaptations = plan.adaptations
    .filter((adaptation) => adaptation.weekIndex === weekIndex)
    .sort((first, second) => APPEARANCES[first.kind].rank - APPEARANCES[second.kind].rank);
  if (adaptations.length === 0) return null;

  const hiddenCount = adaptations.length - VISIBLE_CHANGE_COUNT;
  return (
    <Card>
      <Text variant="overline" tone="accent" role="heading">
        {t('adaptation.title')}
      </Text>
      <AdaptationList adaptations={adaptations.slice(0, VISIBLE_CHANGE_COUNT)} />
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('adaptation.more', { count: hiddenCount })}
          onPress={() => setIsSheetOpen(true)}
          className="-my-2.5 ml-4 self-start"
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        overline={t('week', { number: weekIndex + 1 })}
        title={t('adaptation.title')}
      >
        <AdaptationList adaptations={adaptations} />
      </Sheet>
    </Card>
  );
}
