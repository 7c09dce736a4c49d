import type { PhotoUploader } from '@/services/photo-uploader';

/** Uploads with XMLHttpRequest, because expo-file-system does not run in a browser. */
export function createFakePhotoUploader(): PhotoUploader {
  return {
    async upload({ url, headers, fileUri, fields, signal, onProgress }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', await (await fetch(fileUri, { signal })).blob(), 'photo.jpg');

      return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', url);
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error(`POST ${url} got no response`));
        request.onabort = () => reject(new Error(`POST ${url} was aborted`));
        signal.addEventListener('abort', () => request.abort());
        request.send(form);
      });
    },
  };
}
