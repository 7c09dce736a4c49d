import { File, UploadType } from 'expo-file-system';

import type { PhotoUploader } from '../photo-uploader';

export function createNativePhotoUploader(): PhotoUploader {
  return {
    upload: ({ url, headers, fileUri, fields, signal, onProgress }) =>
      new File(fileUri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        parameters: fields,
        headers,
        signal,
        // An iOS background session waits for connectivity instead of failing, which would hide "needs connection".
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),
  };
}
