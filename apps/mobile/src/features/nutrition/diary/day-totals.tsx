import { MACROS, type Nutrients } from '@aplomb/core';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/i18n/use-format';

import { CalorieRing, MacroProgress } from '../intake-progress';
import { NutrientStats } from '../nutrient-stats';
import { useNutritionFormat } from '../use-nutrition-format';
import { TargetSheet } from './target-sheet';

export function DayTotals({ total, target }: { total: Nutrients; target: Nutrients | null }): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatNumber } = useFormat();
  const { formatKcal } = useNutritionFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!target) {
    return (
      <>
        <NutrientStats nutrients={total} />
        <Notice title={t('diary.noTarget.title')} message={t('diary.noTarget.message')} />
      </>
    );
  }
  return (
    <>
      <View className="-mx-2.5 flex-row items-center">
        <View
          accessible
          aria-label={`${t('intake.eaten')}, ${formatKcal(total.kcal)}`}
          className="flex-1 items-center"
        >
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {formatNumber(total.kcal)}
          </Text>
          <Text variant="hint" maxFontSizeMultiplier={1.3}>
            {t('intake.eaten')}
          </Text>
        </View>
        <CalorieRing total={total} target={target} size="large" />
        <Touchable
          label={`${t('intake.target')}, ${formatKcal(target.kcal)}. ${t('explanation.open')}`}
          onPress={() => setIsSheetOpen(true)}
          className="flex-1 items-center justify-center"
        >
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {formatNumber(target.kcal)}
          </Text>
          <View className="flex-row flex-wrap items-center justify-center gap-x-1">
            <Text variant="hint" maxFontSizeMultiplier={1.3}>
              {t('intake.target')}
            </Text>
            <Icon icon={Info} size={13} tone="accent" />
          </View>
        </Touchable>
      </View>
      <View className="flex-row items-end gap-4">
        {MACROS.map((macro) => (
          <MacroProgress key={macro} macro={macro} total={total} target={target} layout="column" />
        ))}
      </View>
      <TargetSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
