import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedState } from '@/features/paywall/locked-state';
import type { CurrentProjection } from '@/features/projection/current-projection';

import type { BodyProgress } from './body-progress';
import { useMeasurements } from './use-measurements';
import { WeightCard } from './weight-card';

interface LockedProgressProps {
  progress: BodyProgress;
  projection: CurrentProjection;
}

/** A free user sees the start weight over the projected range, which the free tier includes. */
export function LockedProgress({ progress, projection }: LockedProgressProps): ReactNode {
  const { t } = useTranslation('progress');
  const measurements = useMeasurements(progress);
  return (
    <>
      <LockedState title={t('locked.title')} message={t('locked.message')} />
      <WeightCard progress={progress} projection={projection} measurements={measurements} />
    </>
  );
}
