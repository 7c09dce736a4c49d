import { DEMO_MEDIA } from '@assets/demos';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mergeClasses } from '@/components/ui/merge-classes';

export function ExercisePoster({
  exerciseId,
  className,
}: {
  exerciseId: string;
  className?: string;
}): ReactNode {
  return (
    <View aria-hidden className={mergeClasses('aspect-[4/3] overflow-hidden rounded-lg bg-card', className)}>
      <Image
        source={DEMO_MEDIA[exerciseId]?.thumbnail}
        recyclingKey={exerciseId}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
