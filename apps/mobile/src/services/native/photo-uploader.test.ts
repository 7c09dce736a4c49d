import { File, UploadType } from 'expo-file-system';
import { createNativePhotoUploader } from './photo-uploader';

const REQUEST = {
  url: 'https://example.com/photos',
  headers: { Authorization: 'Bearer token' },
  fileUri: 'file:///mock/cache/photo.jpg',
  fields: { id: 'photo' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

const uploadFile = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201, body: '{}' });

it('posts the photo as the multipart field file', async () => {
  await createNativePhotoUploader().upload(REQUEST);

  expect(uploadFile).toHaveBeenLastCalledWith(
    REQUEST.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: REQUEST.fields,
      headers: REQUEST.headers,
      signal: REQUEST.signal,
    }),
  );
});

it.each([
  { bytesSent: 25, totalBytes: 100, fraction: 0.25 },
  { bytesSent: 25, totalBytes: -1, fraction: 0 },
])('reports $bytesSent of $totalBytes bytes as $fraction', async ({ fraction, ...progress }) => {
  await createNativePhotoUploader().upload(REQUEST);
  const [, { onProgress }] = uploadFile.mock.lastCall;

  onProgress(progress);

  expect(REQUEST.onProgress).toHaveBeenLastCalledWith(fraction);
});
