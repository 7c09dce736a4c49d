import { ApiError } from '@/api/errors';
import type { FileExporter } from '@/services/file-exporter';

/** Saves the file as a browser download. */
export function createFakeFileExporter(): FileExporter {
  return {
    async exportFile({ url, token, fileName }) {
      const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } }).catch(() => null);
      if (!response?.ok) throw new ApiError('network_unavailable', null, `GET ${url} failed`);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await response.blob());
      link.download = fileName;
      link.click();
    },
    deleteExportedFile: () => undefined,
  };
}
