import * as v from 'valibot';

import { parseErrorResponse } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Photo } from '@/db/schema/photos';
import type { Account } from '@/features/auth/account';

import { photoStatusSchema, type PhotoStatus } from './photo-status';
import type { PhotoContext } from './use-photo-context';

/** An upload fails once it has made no progress for this long. */
const STALL_TIMEOUT_MS = 20_000;

const uploadResponseSchema = v.pipe(v.string(), v.parseJson(), v.object({ status: photoStatusSchema }));

interface Upload extends Pick<Photo, 'id' | 'kind' | 'takenAt'> {
  fileUri: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

function createHeaders(account: Account): Record<string, string> {
  return { Authorization: `Bearer ${account.getToken()}` };
}

/** Throws ApiError, like every other request. */
export async function uploadPhoto(context: PhotoContext, upload: Upload): Promise<PhotoStatus> {
  const { status, body } = await sendUpload(context, upload);
  if (status >= 400) throw await parseErrorResponse(new Response(body, { status }));
  const result = v.safeParse(uploadResponseSchema, body);
  if (!result.success) throw new ApiError('unexpected_response', status, 'POST /photos returned no photo');
  return result.output.status;
}

async function sendUpload({ account, apiUrl, photoUploader }: PhotoContext, upload: Upload) {
  const { id, kind, takenAt, fileUri, signal, onProgress } = upload;
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);
  try {
    return await photoUploader.upload({
      url: `${apiUrl}/photos`,
      headers: createHeaders(account),
      fileUri,
      fields: { id, kind, takenAt },
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    throw new ApiError('network_unavailable', null, `POST /photos failed: ${String(error)}`);
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Resolves with the photo's file on this phone, after downloading it if necessary. */
export async function loadPhotoUri(
  { account, apiUrl, photoStore }: PhotoContext,
  photoId: string,
): Promise<string> {
  const key = { userId: account.user.id, photoId };
  const storedUri = await photoStore.getUri(key);
  return storedUri ?? photoStore.download(key, `${apiUrl}/photos/${photoId}`, createHeaders(account));
}
