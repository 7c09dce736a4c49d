import type { ReactNode } from 'react';
import { FlatList, type ViewStyle } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { StoredPhoto } from '@/features/photos/stored-photo';
import { useFormat } from '@/i18n/use-format';

import type { ProgressPhoto } from './progress-photos';

const ITEM_WIDTH = 62;
const VISIBLE_ITEM_COUNT = 5;
const INVERTED_LEFT_ALIGNMENT: ViewStyle = { flexGrow: 1, justifyContent: 'flex-end' };

interface PhotoStripProps {
  label: string;
  photos: readonly ProgressPhoto[];
  /** The order of photos. The strip shows the oldest on the left in both orders. */
  isNewestFirst: boolean;
  selectedPhoto: ProgressPhoto;
  onSelect: (photoId: string) => void;
  onEndReached: () => void;
}

/** Virtualized, because each mounted thumbnail downloads its photo. */
export function PhotoStrip({
  label,
  photos,
  isNewestFirst,
  selectedPhoto,
  onSelect,
  onEndReached,
}: PhotoStripProps): ReactNode {
  const { formatDate } = useFormat();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      data={photos}
      inverted={isNewestFirst}
      onEndReached={onEndReached}
      contentContainerStyle={isNewestFirst && INVERTED_LEFT_ALIGNMENT}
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
