import { getExercise } from '@aplomb/catalog';
import { getSetAmount, parseAmountValue, toSetResult, type Amount } from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { setLogs, type SetLog } from '@/db/schema/sessions';
import { updateRow } from '@/db/writes';
import { AmountStepper } from '@/features/training/amount-stepper';
import { deleteSet } from '@/features/training/session-store';
import { useExerciseText } from '@/features/training/use-exercise-text';
import { useLocalMutation } from '@/hooks/use-local-mutation';

interface SetCorrectionProps {
  set: SetLog;
  onClose: () => void;
}

function SetCorrectionForm({ set, onClose }: SetCorrectionProps): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { measure, value: savedValue } = getSetAmount(set);
  const [text, setText] = useState(String(savedValue));
  const value = parseAmountValue(text, measure);
  const correction = useLocalMutation((database, amount: Amount) =>
    updateRow(database, setLogs, set.id, toSetResult(amount)),
  );
  const deletion = useLocalMutation((database) => deleteSet(database, set));

  function saveCorrection(): void {
    if (value !== null) correction.mutate({ measure, value }, { onSuccess: onClose });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteSet.title'),
      message: t('deleteSet.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <>
      <AmountStepper
        measure={measure}
        isPerSide={getExercise(set.exerciseId).isPerSide}
        text={text}
        onChangeText={setText}
      />
      {(correction.isError || deletion.isError) && <Notice tone="danger" message={t('common:saveFailed')} />}
      <View className="gap-1">
        <Button
          label={t('common:actions.save')}
          isDisabled={value === null}
          isBusy={correction.isPending}
          onPress={saveCorrection}
        />
        <Button label={t('deleteSet.open')} variant="link" onPress={confirmDeletion} />
      </View>
    </>
  );
}

export function SetCorrectionSheet({
  set,
  isOpen,
  onClose,
}: SetCorrectionProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation('history');
  const { name } = useExerciseText()(set.exerciseId);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline={name}
      title={t('correction.title', { number: set.setIndex + 1 })}
    >
      <SetCorrectionForm key={set.id} set={set} onClose={onClose} />
    </Sheet>
  );
}
