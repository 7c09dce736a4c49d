import {
  calculateNutritionTarget,
  explainNutritionTarget,
  MACROS,
  PROTEIN_GRAMS_PER_KG,
  FAT_GRAMS_PER_KG,
} from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/chip';
import { ValueRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { MACRO_TONES } from '@/features/nutrition/intake-progress';
import { useNutritionFormat } from '@/features/nutrition/use-nutrition-format';
import { useFormat } from '@/i18n/use-format';

import type { TargetUpdate } from './check-in-mutations';

/** The new daily target beside its change, and the steps that produce it. */
export function TargetChanges({ previousInput, input }: TargetUpdate): ReactNode {
  const { t } = useTranslation(['checkIn', 'nutrition', 'common']);
  const { formatNumber, formatSigned, formatWeight } = useFormat();
  const { formatKcal, formatGrams } = useNutritionFormat();
  const { target, basalKcal, activityKcal, adjustmentKcal, deficitLimit, areMacrosScaled } =
    explainNutritionTarget(input);
  const previousTarget = calculateNutritionTarget(previousInput);
  const formatSignedKcal = (kcal: number) => t('nutrition:units.kcal', { amount: formatSigned(kcal) });

  function formatChange(nutrient: keyof typeof target): string {
    const amount = target[nutrient] - previousTarget[nutrient];
    if (amount === 0) return t('result.unchanged');
    return t(nutrient === 'kcal' ? 'nutrition:units.kcal' : 'nutrition:units.grams', {
      amount: formatSigned(amount),
    });
  }

  return (
    <>
      <Card variant="featured">
        <View accessible className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="overline">{t('result.target')}</Text>
            <Tag label={formatChange('kcal')} tone="accent" />
          </View>
          <Text variant="display">{formatKcal(target.kcal)}</Text>
        </View>
        <View className="flex-row border-t border-rule pt-3">
          {MACROS.map((macro) => (
            <View key={macro} accessible className="flex-1">
              <Text variant="hint">{t(`nutrition:macros.${macro}`)}</Text>
              <Text variant="heading" tone={MACRO_TONES[macro]}>
                {formatGrams(target[macro])}
              </Text>
              <Text variant="hint">{formatChange(macro)}</Text>
            </View>
          ))}
        </View>
      </Card>
      <Section title={t('result.why')} className="gap-2">
        <Text variant="secondary">
          {t(input.weightKg === previousInput.weightKg ? 'result.sameWeightReason' : 'result.reason', {
            weight: formatWeight(input.weightKg),
            previousWeight: formatWeight(previousInput.weightKg),
          })}
        </Text>
        <View>
          <ValueRow label={t('nutrition:explanation.basal')} value={formatKcal(basalKcal)} />
          <ValueRow label={t('nutrition:explanation.activity')} value={formatSignedKcal(activityKcal)} />
          <ValueRow label={t(`common:focus.${input.focus}`)} value={formatSignedKcal(adjustmentKcal)} />
        </View>
        {deficitLimit && (
          <Text variant="secondary" tone="warning">
            {t(`nutrition:explanation.${deficitLimit}`)}
          </Text>
        )}
        <Text variant="hint">
          {areMacrosScaled
            ? t('nutrition:explanation.macrosScaled')
            : t('result.macros', {
                protein: formatNumber(PROTEIN_GRAMS_PER_KG),
                fat: formatNumber(FAT_GRAMS_PER_KG, 1),
              })}
        </Text>
      </Section>
    </>
  );
}
