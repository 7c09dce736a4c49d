import {
  explainNutritionTarget,
  FAT_GRAMS_PER_KG,
  MACROS,
  PROTEIN_GRAMS_PER_KG,
  type NutritionTargetInput,
} from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { useTargetInput } from '../data/queries';
import { MACRO_TONES } from '../intake-progress';
import { useNutritionFormat } from '../use-nutrition-format';

function getAdjustmentName(adjustmentKcal: number) {
  if (adjustmentKcal === 0) return 'maintenance';
  return adjustmentKcal > 0 ? 'surplus' : 'deficit';
}

function TargetSteps({ input }: { input: NutritionTargetInput }): ReactNode {
  const { t } = useTranslation(['nutrition', 'common']);
  const { formatNumber, formatSigned, formatWeight, formatHeight } = useFormat();
  const { formatKcal, formatGrams } = useNutritionFormat();
  const { basalKcal, activityFactor, activityKcal, adjustmentKcal, deficitLimit, areMacrosScaled, target } =
    explainNutritionTarget(input);
  const macroHints = {
    proteinG: t('explanation.perKg', { grams: formatNumber(PROTEIN_GRAMS_PER_KG, 1) }),
    carbsG: t('explanation.remainder'),
    fatG: t('explanation.perKg', { grams: formatNumber(FAT_GRAMS_PER_KG, 1) }),
  };
  const renderAmount = (text: string) => <Text variant="heading">{text}</Text>;

  return (
    <>
      <View>
        <ListRow
          title={t('explanation.basal')}
          hint={t('explanation.basalHint', {
            weight: formatWeight(input.weightKg),
            height: formatHeight(input.heightCm),
            age: input.age,
          })}
          right={renderAmount(formatNumber(basalKcal))}
        />
        <ListRow
          title={t('explanation.activity')}
          hint={t('explanation.activityHint', {
            factor: formatNumber(activityFactor, 2),
            sessions: input.sessionsPerWeek,
          })}
          right={renderAmount(formatSigned(activityKcal))}
        />
        <ListRow
          title={t(`common:focus.${input.focus}`)}
          hint={t(`explanation.${getAdjustmentName(adjustmentKcal)}`)}
          right={renderAmount(formatSigned(adjustmentKcal))}
        />
        <ListRow
          title={t('explanation.total')}
          tone="accent"
          right={
            <Text variant="stat" tone="accent">
              {formatKcal(target.kcal)}
            </Text>
          }
        />
        {MACROS.map((macro) => (
          <ListRow
            key={macro}
            title={t(`macros.${macro}`)}
            tone={MACRO_TONES[macro]}
            hint={macroHints[macro]}
            right={renderAmount(formatGrams(target[macro]))}
          />
        ))}
      </View>
      {deficitLimit && <Notice tone="warning" message={t(`explanation.${deficitLimit}`)} />}
      {areMacrosScaled && <Notice message={t('explanation.macrosScaled')} />}
      <Text variant="hint">{t('explanation.footer')}</Text>
    </>
  );
}

export function TargetSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('nutrition');
  const query = useTargetInput(useToday());
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline={t('explanation.overline')}
      title={t('explanation.title')}
    >
      <QueryState query={query} skeletonHeights={[56, 56, 56]}>
        {(input) =>
          input ? <TargetSteps input={input} /> : <Notice message={t('diary.noTarget.message')} />
        }
      </QueryState>
    </Sheet>
  );
}
