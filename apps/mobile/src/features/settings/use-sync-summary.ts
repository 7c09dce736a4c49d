import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import type { LucideIcon } from '@/components/ui/icon';
import { useSyncStatus } from '@/hooks/use-sync-status';

import { useOutbox } from './use-outbox';

interface SyncSummary {
  icon: LucideIcon;
  tone: 'accent' | 'muted' | 'warning';
  label: string;
}

/** The most important fact about sync, in a few words. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const { isOffline, error } = useSyncStatus();
  const { pendingCount, rejectedEntries } = useOutbox();

  if (rejectedEntries.length > 0) {
    return {
      icon: CloudAlert,
      tone: 'warning',
      label: t('summary.rejected', { count: rejectedEntries.length }),
    };
  }
  if (pendingCount > 0)
    return { icon: CloudUpload, tone: 'muted', label: t('summary.pending', { count: pendingCount }) };
  if (isOffline) return { icon: CloudOff, tone: 'muted', label: t('summary.offline') };
  if (error) return { icon: CloudAlert, tone: 'warning', label: t('summary.failed') };
  return { icon: CloudCheck, tone: 'accent', label: t('summary.synced') };
}
