import { getExercise } from '@aplomb/catalog';
import { parseAmountValue, type UpcomingSet } from '@aplomb/core';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { AmountStepper } from '@/features/training/amount-stepper';

import type { PlayerControls } from './player-controls';
import { SquareButton, UndoButton } from './square-button';

const HOLD_GOAL_STEP_SECONDS = 5;

interface SetControlsProps extends Pick<PlayerControls, 'dispatch'> {
  set: UpcomingSet;
  unloggedValue: number | null;
  canUndo: boolean;
}

/** Before a hold is timed, the stepper sets the timer's goal. Otherwise it sets the value to log. */
export function SetControls({ set, unloggedValue, canUndo, dispatch }: SetControlsProps): ReactNode {
  const { t } = useTranslation('session');
  const { itemIndex, setIndex, target } = set;
  const [text, setText] = useState(String(unloggedValue ?? target.value));
  const value = parseAmountValue(text, target.measure);
  const { isPerSide } = getExercise(set.exerciseId);
  const isTimed = target.measure === 'seconds';
  const needsTiming = isTimed && unloggedValue === null;

  function logSet(): void {
    if (value !== null) dispatch({ type: 'logSet', itemIndex, setIndex, value });
  }

  function startHold(): void {
    if (value) dispatch({ type: 'startHold', goalSeconds: value, sideCount: isPerSide ? 2 : 1 });
  }

  return (
    <>
      {isTimed && !needsTiming && (
        <Text variant="overline" tone="success" className="-mb-2 text-center">
          {t('hold.measured')}
        </Text>
      )}
      <AmountStepper
        measure={target.measure}
        isPerSide={isPerSide}
        text={text}
        step={needsTiming ? HOLD_GOAL_STEP_SECONDS : 1}
        onChangeText={setText}
      />
      <View className="flex-row gap-2">
        {canUndo && <UndoButton onPress={() => dispatch({ type: 'undoSet' })} />}
        {isTimed && !needsTiming && (
          <SquareButton
            icon={RotateCcw}
            label={t('hold.reset')}
            onPress={() => dispatch({ type: 'resetHold' })}
          />
        )}
        <Button
          label={t('set.log')}
          variant={needsTiming ? 'outline' : 'primary'}
          icon={needsTiming ? undefined : Check}
          haptic={null}
          isDisabled={value === null}
          className="shrink grow px-3"
          onPress={logSet}
        />
        {needsTiming && (
          <Button
            label={t('hold.start')}
            icon={Play}
            isDisabled={!value}
            className="shrink grow-[2] px-3"
            onPress={startHold}
          />
        )}
      </View>
    </>
  );
}
