import { eq } from 'drizzle-orm';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import type { Queryable } from '@/db/database';
import { photos } from '@/db/schema/photos';
import { outbox } from '@/db/schema/sync';
import { useAccount } from '@/features/auth/use-account';
import { useAuth } from '@/features/auth/use-auth';

async function countUnsyncedItems(database: Queryable): Promise<number> {
  return (await database.$count(outbox)) + (await database.$count(photos, eq(photos.state, 'queued')));
}

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { signOut } = useAuth();
  const { database } = useAccount();

  async function confirmSignOut(): Promise<void> {
    const unsyncedCount = await countUnsyncedItems(database);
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
