import { calculateLeanMass, type HorizonRanges } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { StoredPhoto } from '@/features/photos/stored-photo';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { BodyFigure } from './body-figure';
import type { CurrentProjection } from './current-projection';
import { useRangeFormat } from './use-range-format';

/** The lean mass gain, as a share of the starting lean mass, from which the figure shows added muscle. */
const VISIBLE_LEAN_GAIN = 0.025;

/** The day-one photo, or the starting figure, beside the figure that is estimated for horizon. */
export function BodyComparison({
  projection,
  horizon,
}: {
  projection: CurrentProjection;
  horizon: HorizonRanges;
}): ReactNode {
  const { t } = useTranslation(['projection', 'common']);
  const { formatWeight } = useFormat();
  const { formatWeightRange } = useRangeFormat();
  const today = useToday();
  const { input, estimate, dayOnePhoto, startDate } = projection;
  const startBodyFat = (estimate.startBodyFatLow + estimate.startBodyFatHigh) / 2;
  const leanMassKg = (horizon.leanMassKgLow + horizon.leanMassKgHigh) / 2;
  const leanGain = leanMassKg / calculateLeanMass(input.weightKg, startBodyFat) - 1;

  return (
    <View className="flex-row gap-2.5">
      {dayOnePhoto ? (
        <Panel label={t('dayOne')} value={formatWeight(dayOnePhoto.weightKg)}>
          <StoredPhoto photoId={dayOnePhoto.id} accessibilityLabel={t('figure.photo')} className="flex-1" />
        </Panel>
      ) : (
        <Panel
          label={t(startDate === today ? 'today' : 'start')}
          value={formatWeight(input.weightKg)}
          isIllustration
        >
          <BodyFigure
            sex={input.sex}
            bodyFat={startBodyFat}
            accessibilityLabel={t('figure.start')}
            className="flex-1"
          />
        </Panel>
      )}
      <Panel
        label={t('common:months', { count: horizon.months })}
        value={formatWeightRange(horizon.weightKgLow, horizon.weightKgHigh)}
        isIllustration
        isEstimate
      >
        <BodyFigure
          sex={input.sex}
          bodyFat={(horizon.bodyFatLow + horizon.bodyFatHigh) / 2}
          hasGainedMuscle={leanGain >= VISIBLE_LEAN_GAIN}
          accessibilityLabel={t('figure.projected', { months: horizon.months })}
          className="flex-1"
        />
      </Panel>
    </View>
  );
}

interface PanelProps {
  label: string;
  value: string;
  isIllustration?: boolean;
  isEstimate?: boolean;
  children: ReactNode;
}

function Panel({
  label,
  value,
  isIllustration = false,
  isEstimate = false,
  children,
}: PanelProps): ReactNode {
  const { t } = useTranslation('projection');
  return (
    <View
      className={mergeClasses(
        'flex-1 overflow-hidden rounded-[18px] border bg-card',
        isEstimate ? 'border-accent/60' : 'border-rule',
      )}
    >
      <View className={mergeClasses('aspect-[3/5]', isIllustration && 'pt-4')}>
        {children}
        {isIllustration && (
          <Text
            variant="hint"
            aria-hidden
            maxFontSizeMultiplier={1.2}
            className="absolute inset-x-0 top-1.5 text-center text-[11px]"
          >
            {t('figure.tag')}
          </Text>
        )}
      </View>
      <View
        accessible
        className={mergeClasses('grow px-3 pb-2 pt-2.5', isEstimate ? 'bg-accent/10' : 'bg-raised')}
      >
        <Text variant="overline" tone={isEstimate ? 'accent' : 'muted'}>
          {label}
        </Text>
        <Text
          variant="stat"
          tone={isEstimate ? 'accent' : 'foreground'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
      </View>
    </View>
  );
}
