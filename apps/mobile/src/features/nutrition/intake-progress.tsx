import { KCAL_TOLERANCE, type Macro, type Nutrients } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Ring } from '@/components/ui/ring';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';

import { useNutritionFormat } from './use-nutrition-format';

export const MACRO_TONES = { proteinG: 'protein', carbsG: 'carbs', fatG: 'fat' } as const;

interface IntakeProps {
  total: Nutrients;
  target: Nutrients;
}

/** A day within the meal plan's tolerance is on target, so it is not shown as a warning. */
function isOverTarget(value: number, targetValue: number): boolean {
  return value > targetValue * (1 + KCAL_TOLERANCE);
}

export function CalorieRing({ total, target, size }: IntakeProps & { size: 'large' | 'small' }): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatNumber } = useFormat();
  const remainingKcal = target.kcal - total.kcal;
  const isOver = isOverTarget(total.kcal, target.kcal);
  const isLarge = size === 'large';
  return (
    <Ring
      fraction={total.kcal / target.kcal}
      size={isLarge ? 140 : 112}
      strokeWidth={isLarge ? 11 : 9}
      tone={isOver ? 'danger' : 'accent'}
    >
      <View accessible className="items-center">
        <Text variant={isLarge ? 'display' : 'stat'} tone={isOver ? 'danger' : 'foreground'}>
          {formatNumber(Math.abs(remainingKcal))}
        </Text>
        <Text variant="hint" maxFontSizeMultiplier={isLarge ? 1.2 : 1} className="-mt-1">
          {t(remainingKcal < 0 ? 'intake.kcalOver' : 'intake.kcalLeft')}
        </Text>
      </View>
    </Ring>
  );
}

export function MacroProgress({
  macro,
  total,
  target,
  layout,
}: IntakeProps & { macro: Macro; layout: 'column' | 'row' }): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatNumber } = useFormat();
  const { formatGrams } = useNutritionFormat();
  const name = t(`macros.${macro}`);
  // Extra protein is no fault.
  const isOver = macro !== 'proteinG' && isOverTarget(total[macro], target[macro]);
  const isColumn = layout === 'column';
  return (
    <View className={isColumn ? 'flex-1 gap-1' : 'gap-1'}>
      <View
        aria-hidden
        className={isColumn ? 'gap-0.5' : 'flex-row flex-wrap items-baseline justify-between gap-x-2'}
      >
        <Text variant={isColumn ? 'overline' : 'secondary'} className="tracking-[0.5px]">
          {name}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text variant={isColumn ? 'heading' : 'data'} tone={isOver ? 'danger' : 'foreground'}>
            {formatNumber(total[macro])}
          </Text>
          <Text variant="hint">{`/ ${formatGrams(target[macro])}`}</Text>
        </View>
      </View>
      <ProgressBar
        label={t('intake.macroProgress', {
          name,
          total: formatGrams(total[macro]),
          target: formatGrams(target[macro]),
        })}
        fraction={total[macro] / target[macro]}
        tone={isOver ? 'danger' : MACRO_TONES[macro]}
      />
    </View>
  );
}
