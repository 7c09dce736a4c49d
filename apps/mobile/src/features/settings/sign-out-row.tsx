import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { useAuth } from '@/features/auth/use-auth';
import { usePhotos } from '@/features/photos/use-photos';

import { useOutbox } from './use-outbox';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { signOut } = useAuth();
  const { pendingCount, rejectedEntries } = useOutbox();
  const queuedPhotos = usePhotos().data?.filter(({ state }) => state === 'queued') ?? [];
  const unsyncedCount = pendingCount + rejectedEntries.length + queuedPhotos.length;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction(
      unsyncedCount === 0
        ? {
            title: t('signOut.confirmTitle'),
            message: t('signOut.confirmMessage'),
            confirmLabel: t('signOut.title'),
          }
        : {
            title: t('signOut.unsyncedTitle', { count: unsyncedCount }),
            message: t('signOut.unsyncedMessage'),
            confirmLabel: t('signOut.unsyncedConfirm'),
            isDestructive: true,
          },
    );
    if (isConfirmed) await signOut().catch(() => showToast({ message: t('signOut.failed'), isError: true }));
  }

  return <ListRow icon={LogOut} title={t('signOut.title')} onPress={confirmSignOut} />;
}
