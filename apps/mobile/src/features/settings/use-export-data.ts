import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/features/auth/use-account';
import { EXPORT_FILE_NAME } from '@/services/file-exporter';
import { useServices } from '@/services/services';

export function useExportData() {
  const { apiUrl, fileExporter } = useServices();
  const { syncEngine, getToken } = useAccount();
  return useMutation({
    networkMode: 'always',
    async mutationFn() {
      // The server builds the archive, so it needs this phone's latest rows first.
      await syncEngine.syncNow();
      await fileExporter.exportFile({
        url: `${apiUrl}/account/export`,
        token: getToken(),
        fileName: EXPORT_FILE_NAME,
        mimeType: 'application/zip',
      });
    },
  });
}
