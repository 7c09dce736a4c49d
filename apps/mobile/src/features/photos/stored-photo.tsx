import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { colors } from '@/theme';

import { usePhotoUri } from './use-photo-uri';

interface PhotoImageProps {
  uri: string;
  accessibilityLabel: string;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent. The image cache is off, so that no copy outlives the photo. */
export function PhotoImage({ uri, accessibilityLabel, contentFit = 'cover' }: PhotoImageProps): ReactNode {
  return (
    <Image
      accessible
      accessibilityLabel={accessibilityLabel}
      source={{ uri }}
      cachePolicy="none"
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface StoredPhotoProps extends Omit<PhotoImageProps, 'uri'> {
  photoId: string;
  className?: string;
}

/** One of the user's photos, from this phone or downloaded once. className gives it its size. */
export function StoredPhoto({ photoId, className, ...imageProps }: StoredPhotoProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { data: uri, isPending, isError } = usePhotoUri(photoId);
  return (
    <View className={mergeClasses('items-center justify-center gap-2 overflow-hidden bg-card', className)}>
      {uri !== undefined && <PhotoImage uri={uri} {...imageProps} />}
      {isPending && <ActivityIndicator color={colors.muted} aria-label={t('common:loading')} />}
      {isError && (
        <>
          <Icon icon={ImageOff} tone="muted" />
          <Text variant="hint" numberOfLines={2} className="px-1 text-center">
            {t('unavailable')}
          </Text>
        </>
      )}
    </View>
  );
}
