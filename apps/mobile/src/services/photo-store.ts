export interface PhotoKey {
  userId: string;
  photoId: string;
}

/** The photo files on this phone, private to the app: queued uploads and copies of the server's photos. */
export interface PhotoStore {
  /** Resolves with null when the photo is not on this phone. */
  getUri(key: PhotoKey): Promise<string | null>;
  /** Moves the temporary JPEG at sourceUri into the store and resolves with its new URI. */
  save(key: PhotoKey, sourceUri: string): Promise<string>;
  /** Resolves with the downloaded file's URI. Rejects unless the response is successful. */
  download(key: PhotoKey, url: string, headers: Record<string, string>): Promise<string>;
  delete(key: PhotoKey): Promise<void>;
  deleteAll(userId: string): Promise<void>;
  /** Deletes a copy that the camera, the picker or the conversion left in the app's cache. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
