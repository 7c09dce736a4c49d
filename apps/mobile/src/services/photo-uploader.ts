interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** A JPEG, sent as the multipart field `file`. */
  fileUri: string;
  fields: Record<string, string>;
  signal: AbortSignal;
  /** fraction goes from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface PhotoUploader {
  /** Resolves with any HTTP response. Rejects when there is none, or when the signal aborts. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
}
