import { calculateTargetProgress, estimateFigureBodyFat } from '@aplomb/core';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { mergeClasses } from '@/components/ui/merge-classes';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/features/paywall/use-access';
import { StoredPhoto } from '@/features/photos/stored-photo';
import { BodyFigure } from '@/features/projection/body-figure';
import type { CurrentProjection } from '@/features/projection/current-projection';
import { useFormat } from '@/i18n/use-format';

import type { BodyProgress } from './body-progress';

interface ComparisonSectionProps {
  progress: BodyProgress;
  projection: CurrentProjection;
}

export function ComparisonSection({ progress, projection }: ComparisonSectionProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate, formatWeight } = useFormat();
  const { isEntitled } = useAccess();
  const { profile, dayOne, current, latestPhotoCheckIn } = progress;
  const targetKg = profile.targetWeightKg;
  const dayOnePhotoId = projection.dayOnePhoto?.id;
  const targetProgress = calculateTargetProgress({
    dayOneKg: dayOne.weightKg,
    projectionStartKg: projection.input.weightKg,
    currentKg: current.weightKg,
    targetKg,
  });
  const columns = [
    {
      name: 'dayOne',
      weightKg: dayOne.weightKg,
      photoId: dayOnePhotoId,
      caption: formatDate(dayOne.date, 'short'),
    },
    {
      name: 'today',
      weightKg: current.weightKg,
      photoId: latestPhotoCheckIn?.photoId,
      caption:
        latestPhotoCheckIn && latestPhotoCheckIn.date !== current.date
          ? t('comparison.photoOf', { date: formatDate(latestPhotoCheckIn.date, 'short') })
          : formatDate(current.date, 'short'),
    },
    {
      name: 'target',
      weightKg: targetKg,
      photoId: null,
      caption:
        targetProgress === 1
          ? t('comparison.reached')
          : t('comparison.remaining', { weight: formatWeight(Math.abs(targetKg - current.weightKg)) }),
    },
  ] as const;

  return (
    <Section title={t('comparison.title')}>
      <View className="flex-row gap-2">
        {columns.map(({ name, weightKg, photoId, caption }) => (
          <View key={name} className="flex-1 gap-2">
            <View
              className={mergeClasses(
                'aspect-[3/5] overflow-hidden rounded-xl border',
                name === 'today' ? 'border-accent/60' : 'border-rule',
              )}
            >
              {photoId ? (
                <StoredPhoto
                  photoId={photoId}
                  accessibilityLabel={t('comparison.photo', { name: t(`comparison.${name}`) })}
                  className="flex-1"
                />
              ) : (
                <BodyFigure
                  sex={profile.sex}
                  bodyFat={estimateFigureBodyFat(projection, weightKg)}
                  hasGainedMuscle={name === 'target'}
                  className="flex-1"
                />
              )}
            </View>
            <View accessible className="items-center">
              <Text
                variant="overline"
                tone={name === 'today' ? 'accent' : 'muted'}
                className="tracking-[0.5px]"
              >
                {t(`comparison.${name}`)}
              </Text>
              <Text variant="heading">{formatWeight(weightKg)}</Text>
              <Text variant="hint" className="text-center">
                {caption}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <ProgressBar label={t('comparison.progress')} fraction={targetProgress} />
      <Text variant="hint">
        {t(latestPhotoCheckIn ? 'comparison.disclaimer' : 'comparison.addPhotoHint')}
      </Text>
      {latestPhotoCheckIn && (
        <Button
          variant="outline"
          size="small"
          icon={Columns2}
          label={t('comparator.title')}
          onPress={() => router.push('/compare')}
        />
      )}
      {!dayOnePhotoId && isEntitled && (
        <Button
          variant="outline"
          size="small"
          icon={Camera}
          label={t('comparison.addDayOnePhoto')}
          onPress={() => router.push('/photo')}
        />
      )}
    </Section>
  );
}
