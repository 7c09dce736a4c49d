import type { SessionState, UpcomingSet } from '@aplomb/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useExerciseResults } from '@/features/training/use-exercise-results';
import { useFormatAmount } from '@/features/training/use-format-amount';
import { useFormatSets } from '@/features/training/use-format-sets';

import { ExerciseStage } from './exercise-stage';
import { HoldControls } from './hold-controls';
import type { PlayerControls } from './player-controls';
import { SetControls } from './set-controls';
import { StepLayout } from './step-layout';
import { useSetPositionLabel } from './use-set-position-label';

interface SetStepProps extends PlayerControls {
  session: SessionState;
  set: UpcomingSet;
  onSwap: () => void;
}

export function SetStep({ session, set, onSwap, dispatch, playCue }: SetStepProps): ReactNode {
  const { t } = useTranslation('session');
  const formatAmount = useFormatAmount();
  const formatSets = useFormatSets();
  const positionLabel = useSetPositionLabel(session.prescription, set);
  const lastResult = useExerciseResults(set.exerciseId, 1).data?.[0];
  const { hold, unloggedValue } = session.progress;

  const footer = hold ? (
    <HoldControls hold={hold} dispatch={dispatch} playCue={playCue} />
  ) : (
    <SetControls
      key={unloggedValue}
      set={set}
      unloggedValue={unloggedValue}
      canUndo={session.sets.length > 0}
      dispatch={dispatch}
    />
  );

  return (
    <StepLayout footer={footer}>
      <ExerciseStage
        exerciseId={set.exerciseId}
        positionLabel={positionLabel}
        stepIndex={set.setIndex}
        stepCount={set.setCount}
        isHolding={hold !== null}
        action={
          !hold && (
            <Button
              label={t('swap.open')}
              icon={ArrowLeftRight}
              variant="outline"
              size="small"
              className="rounded-xl bg-raised"
              onPress={onSwap}
            />
          )
        }
      >
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-0.5">
          <Text variant="data" tone="accent">
            {t('set.target', { amount: formatAmount(set.target, set.exerciseId) })}
          </Text>
          {lastResult && (
            <Text variant="data" tone="warning">
              {t('set.lastTime', { sets: formatSets(lastResult.amounts) })}
            </Text>
          )}
        </View>
      </ExerciseStage>
    </StepLayout>
  );
}
