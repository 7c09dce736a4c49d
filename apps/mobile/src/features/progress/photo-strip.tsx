import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { StoredPhoto } from '@/features/photos/stored-photo';
import { useFormat } from '@/i18n/use-format';

import type { ProgressPhoto } from './progress-photos';

const ITEM_WIDTH = 62;
const VISIBLE_ITEM_COUNT = 5;

interface PhotoStripProps {
  label: string;
  photos: readonly ProgressPhoto[];
  selectedPhoto: ProgressPhoto;
  onSelect: (photoId: string) => void;
}

/** Virtualized, because each mounted thumbnail downloads its photo. */
export function PhotoStrip({ label, photos, selectedPhoto, onSelect }: PhotoStripProps): ReactNode {
  const { formatDate } = useFormat();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      data={photos}
      extraData={selectedPhoto.id}
      initialScrollIndex={Math.max(0, photos.indexOf(selectedPhoto) - VISIBLE_ITEM_COUNT + 2)}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: ITEM_WIDTH * index })}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      renderItem={({ item: { id, date } }) => (
        <Touchable
          role="radio"
          label={formatDate(date, 'long')}
          aria-checked={id === selectedPhoto.id}
          onPress={() => onSelect(id)}
          className="items-center gap-1"
          style={{ width: ITEM_WIDTH }}
        >
          <StoredPhoto
            photoId={id}
            accessibilityLabel={formatDate(date, 'long')}
            className={mergeClasses(
              'h-20 w-[52px] rounded-lg border-2',
              id === selectedPhoto.id ? 'border-accent' : 'border-rule',
            )}
          />
          <Text variant="hint" tone={id === selectedPhoto.id ? 'accent' : 'muted'} numberOfLines={1}>
            {formatDate(date, 'short')}
          </Text>
        </Touchable>
      )}
    />
  );
}
