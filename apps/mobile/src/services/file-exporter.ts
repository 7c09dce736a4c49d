export const EXPORT_FILE_NAME = 'aplomb-export.zip';

export interface ExportRequest {
  url: string;
  token: string;
  fileName: string;
  mimeType: string;
}

export interface FileExporter {
  /** Downloads a file and offers it in the share sheet. Throws ApiError when the download fails. */
  exportFile(request: ExportRequest): Promise<void>;
  /** Removes the copy that exportFile left in the cache, if any. */
  deleteExportedFile(fileName: string): void;
}
