import { getExercise, type Equipment } from '@aplomb/catalog';
import {
  convertTarget,
  getItemTarget,
  listSwapOptions,
  type PrescriptionItem,
  type Swap,
} from '@aplomb/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ExercisePoster } from '@/features/exercises/exercise-poster';
import { useExerciseText } from '@/features/training/use-exercise-text';
import { useFormatAmount } from '@/features/training/use-format-amount';
import { useActivePlan } from '@/hooks/use-plans';

const FLOOR_ONLY: Equipment[] = ['floor'];
const LABEL_TONES = { planned: 'accent', easier: 'info', similar: 'muted', harder: 'warning' } as const;

interface SwapOptionsProps {
  /** The exercise to replace, which differs from item's after an earlier swap. */
  exerciseId: string;
  item: PrescriptionItem;
  onSelect: (swap: Swap) => void;
}

function SwapOptions({ exerciseId, item, onSelect }: SwapOptionsProps): ReactNode {
  const { t } = useTranslation('session');
  const getText = useExerciseText();
  const formatAmount = useFormatAmount();
  const equipment = useActivePlan().data?.requestSnapshot.equipment ?? FLOOR_ONLY;
  const options = listSwapOptions(getExercise(exerciseId), equipment);

  if (options.length === 0) {
    return (
      <EmptyState icon={ArrowLeftRight} title={t('swap.empty.title')} message={t('swap.empty.message')} />
    );
  }
  return (
    <View>
      {options.map(({ exercise: { id, measure }, comparison }) => {
        const label = id === item.exerciseId ? 'planned' : comparison;
        const { name } = getText(id);
        const target = formatAmount(convertTarget(getItemTarget(item), measure), id);
        return (
          <Touchable
            key={id}
            label={`${name}, ${t(`swap.${label}`)}, ${target}`}
            onPress={() => onSelect({ exerciseId: id, measure })}
            className="flex-row items-center gap-3 border-b border-rule py-2"
          >
            <ExercisePoster exerciseId={id} className="w-[88px]" />
            <View className="flex-1 gap-1">
              <Text variant="rowTitle">{name}</Text>
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="overline" tone={LABEL_TONES[label]} className="tracking-[1px]">
                  {t(`swap.${label}`)}
                </Text>
                <Text variant="data" tone="muted">
                  {target}
                </Text>
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SwapSheet({
  isOpen,
  onClose,
  ...props
}: SwapOptionsProps & { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('session');
  const { name } = useExerciseText()(props.exerciseId);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('swap.title')} overline={name}>
      <SwapOptions {...props} />
    </Sheet>
  );
}
