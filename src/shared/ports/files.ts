export type LocalFile = {
  uri: string;
  name: string;
  contentType: string;
  /** Size in bytes. */
  size: number;
};

export type UploadRequest = {
  uri: string;
  url: string;
  /** Must include `Content-Type`. */
  headers: Record<string, string>;
  timeoutMs: number;
  onProgress: (fraction: number) => void;
};

export type FileSystem = {
  /** Copies a temporary file to permanent storage. The returned `uri` is opaque, and survives restarts and updates. */
  persistFile: (file: LocalFile) => Promise<LocalFile>;
  /** Deletes a persisted file. A missing file is not an error. */
  deleteFile: (uri: string) => Promise<void>;
  /** Sends the file as the body of a PUT. Rejects on a timeout or a non-2xx status. */
  uploadFile: (request: UploadRequest) => Promise<void>;
  /** Downloads `url` to the cache directory as `name` and returns its URI. */
  downloadFile: (url: string, name: string) => Promise<string>;
  /** Returns the URI of the copy stored under `cacheKey`, downloading `url` if there is none. */
  getCachedFile: (cacheKey: string, url: string) => Promise<string>;
  /** Deletes everything that `downloadFile` and `getCachedFile` stored. */
  clearCache: () => Promise<void>;
};

export type DocumentPicker = {
  /** Resolves to null when the user cancels. */
  pickCsvFile: () => Promise<LocalFile | null>;
};

/** Both functions resolve when the user dismisses the share sheet. */
export type ShareSheet = {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: Omit<LocalFile, 'size'>) => Promise<void>;
};
