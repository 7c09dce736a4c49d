import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestRow } from './request-row';
import { useExportData } from './use-export-data';

export function ExportRow(): ReactNode {
  const { t } = useTranslation('settings');
  const exportData = useExportData();
  const startExport = () => exportData.mutate();
  return (
    <RequestRow
      icon={Download}
      title={t('export.title')}
      hint={t('export.hint')}
      mutation={exportData}
      onPress={startExport}
      onRetry={startExport}
    />
  );
}
