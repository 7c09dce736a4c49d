import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AthleteStill } from '@/components/ui/athlete-still';
import { ValueRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCurrentProjection } from '@/features/projection/use-current-projection';
import { useRangeFormat } from '@/features/projection/use-range-format';
import { useActivePlan } from '@/hooks/use-plans';

/** What the user would unlock: their own plan and its projection. */
export function OfferHero(): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const { formatWeightRange } = useRangeFormat();
  const { data: plan } = useActivePlan();
  const months = plan?.requestSnapshot.horizonMonths;
  const horizon = useCurrentProjection()?.estimate.horizons.find((candidate) => candidate.months === months);
  return (
    <View>
      <View className="mb-2 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="overline" tone="accent">
            {t('productName')}
          </Text>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.1} className="leading-[37px]">
            {t('headline')}
          </Text>
        </View>
        <AthleteStill name="paywall" className="h-28 w-[46%]" />
      </View>
      {plan && (
        <ValueRow
          label={t(`common:focus.${plan.requestSnapshot.focus}`)}
          value={t('planSummary', {
            sessionCount: plan.weeks * plan.requestSnapshot.sessionsPerWeek,
            weekCount: plan.weeks,
          })}
        />
      )}
      {horizon && (
        <ValueRow
          label={t('projectionLabel', { months })}
          value={formatWeightRange(horizon.weightKgLow, horizon.weightKgHigh)}
          tone="accent"
        />
      )}
    </View>
  );
}
