import { REST_EXTENSION_SECONDS, type RestTimer, type UpcomingSet } from '@aplomb/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import type { StoredSession } from '@/features/training/session-store';
import { useExerciseText } from '@/features/training/use-exercise-text';
import { useFormatAmount } from '@/features/training/use-format-amount';

import { Countdown } from './countdown';
import { ExactAlarmNotice } from './exact-alarm-notice';
import { LastSetLine } from './last-set-line';
import type { PlayerControls } from './player-controls';
import { UndoButton } from './square-button';
import { StepLayout } from './step-layout';
import { useIsCompact } from './use-is-compact';
import { useSetPositionLabel } from './use-set-position-label';

interface RestStepProps extends PlayerControls {
  session: StoredSession;
  rest: RestTimer;
  set: UpcomingSet;
  onSwap: () => void;
}

export function RestStep({ session, rest, set, onSwap, dispatch, playCue }: RestStepProps): ReactNode {
  const { t } = useTranslation('session');
  const formatAmount = useFormatAmount();
  const { name } = useExerciseText()(set.exerciseId);
  const positionLabel = useSetPositionLabel(session.prescription, set);
  const ringSize = useIsCompact() ? 200 : 272;

  const footer = (
    <View className="flex-row gap-2">
      <UndoButton onPress={() => dispatch({ type: 'undoSet' })} />
      <Button
        label={t('rest.extend', { seconds: REST_EXTENSION_SECONDS })}
        variant="outline"
        className="px-4"
        onPress={() => dispatch({ type: 'extendRest' })}
      />
      <Button
        label={t('rest.skip')}
        variant="tinted"
        className="flex-1 px-2"
        onPress={() => dispatch({ type: 'skipRest' })}
      />
    </View>
  );

  return (
    <StepLayout footer={footer}>
      <View className="grow items-center justify-evenly gap-3">
        <LastSetLine session={session} />
        <Countdown
          endsAt={rest.endsAt}
          durationMs={rest.durationMs}
          caption={t('rest.title')}
          size={ringSize}
          endCue="restEnded"
          playCue={playCue}
          onEnd={() => dispatch({ type: 'advanceTimers' })}
        />
      </View>
      <ExactAlarmNotice />
      <Card className="flex-row items-center gap-3 rounded-[18px] p-2.5 pr-1">
        <ExercisePoster exerciseId={set.exerciseId} className="w-24" />
        <View accessible className="flex-1 gap-0.5">
          <Text variant="overline">{t('rest.next')}</Text>
          <Text variant="heading">{name}</Text>
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="data" tone="muted">
              {positionLabel}
            </Text>
            <Text variant="data" tone="accent">
              {formatAmount(set.target, set.exerciseId)}
            </Text>
          </View>
        </View>
        <IconButton icon={ArrowLeftRight} tone="muted" label={t('swap.open')} onPress={onSwap} />
      </Card>
    </StepLayout>
  );
}
