export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** Moves files between the server, the app's cache and other apps. */
export interface FileTransfer {
  getSize: (uri: string) => Promise<number>;
  /** Wraps a file as the value of a multipart field, without reading it into memory. */
  createUploadPart: (file: LocalFile) => Promise<Blob>;
  /** Saves the response in the app's cache. Rejects with an `ApiError`. */
  download: (request: DownloadRequest) => Promise<LocalFile>;
  /** Opens the system's share sheet. */
  share: (file: LocalFile) => Promise<void>;
  /** Deletes a file if it is in the app's cache. */
  remove: (uri: string) => void;
  /** Deletes every downloaded, picked or re-encoded file. */
  clearCachedFiles: () => Promise<void>;
}
