import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { confirmAction } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { useDeletePhotos } from '@/features/photos/use-delete-photos';
import { usePhotoCount } from '@/features/photos/use-photos';

import { ExportRow } from './export-row';
import { RequestRow } from './request-row';
import { useSyncSummary } from './use-sync-summary';

function DeletePhotosRow(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const deletePhotos = useDeletePhotos();
  const photoCount = usePhotoCount().data ?? 0;

  function startDeletion(): void {
    deletePhotos.mutate(undefined, { onSuccess: () => showToast({ message: t('deletePhotos.done') }) });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletePhotos.confirmTitle', { count: photoCount }),
      message: t('deletePhotos.confirmMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) startDeletion();
  }

  return (
    <RequestRow
      icon={ImageOff}
      title={t('deletePhotos.title')}
      hint={photoCount === 0 ? t('deletePhotos.none') : t('deletePhotos.count', { count: photoCount })}
      mutation={deletePhotos}
      isDisabled={photoCount === 0}
      onPress={confirmDeletion}
      onRetry={startDeletion}
    />
  );
}

export function DataSection(): ReactNode {
  const { t } = useTranslation(['settings', 'sync']);
  const summary = useSyncSummary();
  return (
    <Section title={t('sections.data')} className="gap-1">
      <View>
        <ListRow
          icon={summary.icon}
          tone={summary.tone === 'warning' ? 'warning' : undefined}
          title={t('sync:title')}
          hint={summary.label}
          onPress={() => router.push('/settings/sync')}
        />
        <ExportRow />
        <DeletePhotosRow />
      </View>
    </Section>
  );
}
