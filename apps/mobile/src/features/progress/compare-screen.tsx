import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { EmptyState, QueryState } from '@/components/ui/states';
import { profiles } from '@/db/schema/account';
import { photos as photoTable } from '@/db/schema/photos';
import { checkIns } from '@/db/schema/progress';
import { usePagedQuery } from '@/hooks/use-paged-query';

import { PhotoComparator } from './photo-comparator';
import { PhotoStrip } from './photo-strip';
import { readProgressPhotos, type PhotoOrder, type ProgressPhoto } from './progress-photos';

const SKELETON_HEIGHTS = [380, 52];
const SIDES = ['before', 'after'] as const;
type Side = (typeof SIDES)[number];

function usePhotoPages(order: PhotoOrder) {
  return usePagedQuery({
    key: ['progressPhotos', order],
    tables: [photoTable, checkIns, profiles],
    read: (database, limit) => readProgressPhotos(database, order, limit),
  });
}

interface ComparisonProps {
  /** Each side starts with the photo that it shows by default. */
  photos: Record<Side, ProgressPhoto[]>;
  onEndReached: (side: Side) => void;
}

function Comparison({ photos, onEndReached }: ComparisonProps): ReactNode {
  const { t } = useTranslation('progress');
  const [side, setSide] = useState<Side>('before');
  const [photoIds, setPhotoIds] = useState<Partial<Record<Side, string>>>({});
  const before = photos.before.find(({ id }) => id === photoIds.before) ?? photos.before[0];
  const after = photos.after.find(({ id }) => id === photoIds.after) ?? photos.after[0];
  if (!before || !after || photos.before.length < SIDES.length) {
    return (
      <EmptyState icon={Images} title={t('comparator.empty.title')} message={t('comparator.empty.message')} />
    );
  }

  return (
    <>
      <PhotoComparator before={before} after={after} />
      <SegmentedControl
        label={t('comparator.side')}
        options={SIDES.map((value) => ({ value, label: t(`comparator.${value}`) }))}
        value={side}
        onChange={setSide}
      />
      <PhotoStrip
        key={side}
        label={t(`comparator.${side}`)}
        photos={photos[side]}
        isNewestFirst={side === 'after'}
        onEndReached={() => onEndReached(side)}
        selectedPhoto={side === 'before' ? before : after}
        onSelect={(photoId) => setPhotoIds({ ...photoIds, [side]: photoId })}
      />
    </>
  );
}

export function CompareScreen(): ReactNode {
  const { t } = useTranslation('progress');
  const pages = { before: usePhotoPages('oldestFirst'), after: usePhotoPages('newestFirst') };
  return (
    <Screen
      layout="fixed"
      header={<Header title={t('comparator.title')} />}
      contentClassName="gap-3 px-5 pb-3"
    >
      <QueryState query={pages.before.query} skeletonHeights={SKELETON_HEIGHTS}>
        {(before) => (
          <QueryState query={pages.after.query} skeletonHeights={SKELETON_HEIGHTS}>
            {(after) => (
              <Comparison photos={{ before, after }} onEndReached={(side) => pages[side].loadNextPage()} />
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
