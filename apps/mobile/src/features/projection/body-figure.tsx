import type { Sex } from '@aplomb/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { FIGURES } from '@assets/figures';

interface BodyFigureProps {
  sex: Sex;
  /** In percent. */
  bodyFat: number;
  /** Shows the same body with the muscle that some months of training add. */
  hasGainedMuscle?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

/** An illustration of a generic body. It fills the box that className gives it, from 9:16 to 3:4. */
export function BodyFigure({
  sex,
  bodyFat,
  hasGainedMuscle = false,
  accessibilityLabel,
  className,
}: BodyFigureProps): ReactNode {
  const { t } = useTranslation('projection');
  const figure = FIGURES[sex].reduce((nearest, candidate) =>
    Math.abs(candidate.bodyFat - bodyFat) < Math.abs(nearest.bodyFat - bodyFat) ? candidate : nearest,
  );
  return (
    <View className={mergeClasses('overflow-hidden bg-card', className)}>
      <Image
        accessible
        accessibilityLabel={accessibilityLabel ?? t('figure.label')}
        source={hasGainedMuscle ? figure.trainedAsset : figure.asset}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
