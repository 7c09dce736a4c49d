import { getExercise } from '@aplomb/catalog';
import { getItemTarget, type PrescriptionItem, type SessionState } from '@aplomb/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormatAmount } from '@/features/training/use-format-amount';

import { ExerciseStage } from './exercise-stage';
import { HoldControls } from './hold-controls';
import type { PlayerControls } from './player-controls';
import { StepLayout } from './step-layout';

interface WarmUpStepProps extends PlayerControls {
  session: SessionState;
  warmUpIndex: number;
  item: PrescriptionItem;
}

export function WarmUpStep({ session, warmUpIndex, item, dispatch, playCue }: WarmUpStepProps): ReactNode {
  const { t } = useTranslation('session');
  const formatAmount = useFormatAmount();
  const { hold } = session.progress;
  const itemCount = session.prescription.warmUpItems.length;
  const target = getItemTarget(item);
  const isTimed = target.measure === 'seconds';
  const sideCount = getExercise(item.exerciseId).isPerSide ? 2 : 1;

  const buttons = (
    <>
      <Button label={t('warmUp.skip')} variant="link" onPress={() => dispatch({ type: 'skipWarmUp' })} />
      <View className="-mt-2 flex-row gap-2">
        <Button
          label={t('warmUp.next')}
          variant={isTimed ? 'outline' : 'primary'}
          className="grow"
          onPress={() => dispatch({ type: 'finishWarmUpItem', warmUpIndex })}
        />
        {isTimed && (
          <Button
            label={t('hold.start')}
            icon={Play}
            className="grow-[2]"
            onPress={() => dispatch({ type: 'startHold', goalSeconds: target.value, sideCount })}
          />
        )}
      </View>
    </>
  );

  return (
    <StepLayout footer={hold ? <HoldControls hold={hold} dispatch={dispatch} playCue={playCue} /> : buttons}>
      <ExerciseStage
        exerciseId={item.exerciseId}
        positionLabel={t('warmUp.position', { number: warmUpIndex + 1, total: itemCount })}
        stepIndex={warmUpIndex}
        stepCount={itemCount}
        isHolding={hold !== null}
      >
        <Text variant="data" tone="accent" className="text-[14px] leading-[20px]">
          {formatAmount(target, item.exerciseId)}
        </Text>
      </ExerciseStage>
    </StepLayout>
  );
}
