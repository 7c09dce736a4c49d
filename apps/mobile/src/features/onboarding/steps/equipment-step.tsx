import type { Equipment } from '@aplomb/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui/option-row';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import { updateAnswers, useOnboardingDraft } from '../draft-store';
import { StepFrame } from '../step-frame';
import { toggleItem } from '../toggle-item';

const OPTIONS: readonly { equipment: Equipment; exampleExerciseId: string }[] = [
  { equipment: 'floor', exampleExerciseId: 'push-up' },
  { equipment: 'bar', exampleExerciseId: 'pull-up' },
  { equipment: 'dip', exampleExerciseId: 'dip' },
  { equipment: 'rings', exampleExerciseId: 'ring-row' },
  { equipment: 'bands', exampleExerciseId: 'band-pull-apart' },
];

export function EquipmentStep(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const ownedEquipment = useOnboardingDraft((draft) => draft.equipment);
  return (
    <StepFrame step="equipment">
      <View>
        {OPTIONS.map(({ equipment, exampleExerciseId }) => (
          <OptionRow
            key={equipment}
            role="checkbox"
            left={<ExercisePoster exerciseId={exampleExerciseId} className="-my-1.5 w-20" />}
            title={t(`common:equipment.${equipment}`)}
            hint={t(`equipmentHints.${equipment}`)}
            isSelected={ownedEquipment.includes(equipment)}
            isLocked={equipment === 'floor'}
            onPress={() => updateAnswers({ equipment: toggleItem(ownedEquipment, equipment) })}
          />
        ))}
      </View>
    </StepFrame>
  );
}
