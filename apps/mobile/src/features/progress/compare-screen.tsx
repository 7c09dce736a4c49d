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
import { useLocalQuery } from '@/hooks/use-local-query';

import { PhotoComparator } from './photo-comparator';
import { PhotoStrip } from './photo-strip';
import { readProgressPhotos, type ProgressPhoto } from './progress-photos';

const SIDES = ['before', 'after'] as const;
type Side = (typeof SIDES)[number];

function Comparison({ photos }: { photos: ProgressPhoto[] }): ReactNode {
  const { t } = useTranslation('progress');
  const [side, setSide] = useState<Side>('before');
  const [photoIds, setPhotoIds] = useState<Partial<Record<Side, string>>>({});
  const before = photos.find(({ id }) => id === photoIds.before) ?? photos[0];
  const after = photos.find(({ id }) => id === photoIds.after) ?? photos.at(-1);
  if (!before || !after || photos.length < SIDES.length) {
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
        photos={photos}
        selectedPhoto={side === 'before' ? before : after}
        onSelect={(photoId) => setPhotoIds({ ...photoIds, [side]: photoId })}
      />
    </>
  );
}

export function CompareScreen(): ReactNode {
  const { t } = useTranslation('progress');
  const query = useLocalQuery({
    key: ['progressPhotos'],
    tables: [photoTable, checkIns, profiles],
    read: readProgressPhotos,
  });
  return (
    <Screen
      layout="fixed"
      header={<Header title={t('comparator.title')} />}
      contentClassName="gap-3 px-5 pb-3"
    >
      <QueryState query={query} skeletonHeights={[380, 52]}>
        {(photos) => <Comparison photos={photos} />}
      </QueryState>
    </Screen>
  );
}
