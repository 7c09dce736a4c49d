import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { needsConnection } from '@/api/errors';
import { createNativeFileExporter } from './file-exporter';

const REQUEST = {
  url: 'https://example.com/account/export',
  token: 'token',
  fileName: 'export.zip',
  mimeType: 'application/zip',
};
const fileExporter = createNativeFileExporter();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it('shares the downloaded file', async () => {
  await fileExporter.exportFile(REQUEST);

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}export.zip`, { mimeType: 'application/zip' });
});

it('reports a failed download as a missing connection', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('Connection reset'));

  const error = await fileExporter.exportFile(REQUEST).catch((reason) => reason);

  expect(needsConnection(error)).toBe(true);
});

it('deletes the exported copy', async () => {
  await fileExporter.exportFile(REQUEST);

  fileExporter.deleteExportedFile(REQUEST.fileName);

  expect(new File(Paths.cache, REQUEST.fileName).exists).toBe(false);
});
