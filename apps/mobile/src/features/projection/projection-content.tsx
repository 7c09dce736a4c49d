import { addMonths, HORIZON_MONTHS } from '@aplomb/core';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Skeleton } from '@/components/ui/skeleton';
import { NeedsConnection } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { isRejection } from '@/features/photos/photo-status';
import { useFormat } from '@/i18n/use-format';

import { BodyComparison } from './body-comparison';
import type { CurrentProjection } from './current-projection';
import { RangeRows } from './range-rows';
import { TargetAdvice } from './target-advice';
import { useProjectionRequest } from './use-projection-request';
import { useRangeFormat } from './use-range-format';
import { WeightRangeChart } from './weight-range-chart';

export const SKELETON_HEIGHTS = [54, 330, 54, 54, 54];

function getSource({ input, photoStatus }: CurrentProjection) {
  if (input.waistCm) return 'tape';
  return photoStatus === 'analyzed' ? 'photo' : 'numbers';
}

interface ProjectionContentProps {
  projection: CurrentProjection;
  onOpenMethod: () => void;
}

export function ProjectionContent({ projection, onOpenMethod }: ProjectionContentProps): ReactNode {
  const { t } = useTranslation(['projection', 'photos', 'common']);
  const { formatDate } = useFormat();
  const { formatWeightRange, formatPercentRange } = useRangeFormat();
  const [months, setMonths] = useState(projection.months);
  const request = useProjectionRequest(projection);
  const { input, estimate, photoStatus, dayOnePhoto, isFallback } = projection;
  const horizon = estimate.horizons.find((candidate) => candidate.months === months);
  if (!horizon || (isFallback && request.isPending)) return <Skeleton heights={SKELETON_HEIGHTS} />;

  const retryRequest = () => void request.refetch();
  const openPhotoScreen = () => router.push('/photo');

  return (
    <>
      <View className="gap-3">
        {isFallback && request.data === 'failed' && (
          <NeedsConnection
            message={t('fallback.offline')}
            isRetrying={request.isFetching}
            onRetry={retryRequest}
          />
        )}
        {isFallback && request.data === 'invalid' && (
          <Notice message={t('fallback.invalid')}>
            <Button
              label={t('common:actions.retry')}
              variant="outline"
              size="small"
              isBusy={request.isFetching}
              onPress={retryRequest}
            />
          </Notice>
        )}
        <SegmentedControl
          label={t('horizon')}
          options={HORIZON_MONTHS.map((count) => ({
            value: count,
            label: t('common:months', { count }),
          }))}
          value={months}
          onChange={setMonths}
        />
        <BodyComparison projection={projection} horizon={horizon} />
        <RangeRows projection={projection} horizon={horizon} />
      </View>
      <Text>
        {t('summary', {
          sessionCount: input.sessionsPerWeek,
          weight: formatWeightRange(horizon.weightKgLow, horizon.weightKgHigh, t('rangeSeparator')),
          bodyFat: formatPercentRange(horizon.bodyFatLow, horizon.bodyFatHigh, t('rangeSeparator')),
          date: formatDate(addMonths(projection.startDate, months), 'monthYear'),
        })}
      </Text>
      <TargetAdvice input={input} months={months} />
      {isRejection(photoStatus) && (
        <Notice
          tone="warning"
          title={t('photo.notUsed')}
          message={`${t(`photos:rejections.${photoStatus}.title`)}. ${t(`photos:rejections.${photoStatus}.advice`)}`}
        >
          <Button
            label={t('photos:review.retake')}
            variant="outline"
            size="small"
            onPress={openPhotoScreen}
          />
        </Notice>
      )}
      <WeightRangeChart projection={projection} horizon={horizon} onSelect={setMonths} />
      <View className="border-t border-rule">
        <ListRow
          icon={Sigma}
          title={t('method.title')}
          hint={t(`source.${getSource(projection)}`)}
          onPress={onOpenMethod}
        />
        <ListRow
          icon={Camera}
          title={t(dayOnePhoto ? 'photo.replace' : 'photo.add')}
          hint={t(dayOnePhoto ? 'photo.replaceHint' : 'photo.addHint')}
          onPress={openPhotoScreen}
        />
      </View>
    </>
  );
}
