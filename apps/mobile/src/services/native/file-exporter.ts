import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { ApiError } from '@/api/errors';

import type { ExportRequest, FileExporter } from '../file-exporter';

const DOWNLOAD_TIMEOUT_MS = 120_000;

async function downloadFile({ url, token, fileName }: ExportRequest): Promise<File> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    return await File.downloadFileAsync(url, getExportFile(fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
      signal: controller.signal,
    });
  } catch (error) {
    throw new ApiError('network_unavailable', null, `GET ${url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

function getExportFile(fileName: string): File {
  return new File(Paths.cache, fileName);
}

export function createNativeFileExporter(): FileExporter {
  return {
    // On Android the receiving app may read the file after the share sheet closes, so the cached copy stays.
    async exportFile(request) {
      const file = await downloadFile(request);
      await shareAsync(file.uri, { mimeType: request.mimeType });
    },
    deleteExportedFile(fileName) {
      const file = getExportFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
