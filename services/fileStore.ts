export interface FileReader {
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
}

export interface FileWriter {
  appendBytes: (bytes: Uint8Array) => void;
  /** Returns the URI of the finished file. */
  close: () => string;
}

/**
 * Media files are permanent and identified by name, because iOS moves the app's directory on
 * updates. Temporary files are identified by URI.
 */
export interface FileStore {
  getMediaUri: (fileName: string) => string;
  moveToMedia: (temporaryUri: string, fileName: string) => Promise<void>;
  writeMedia: (fileName: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteMedia: (fileName: string) => void;
  /** Returns a multipart body whose part "file" is the JPEG named `fileName`. */
  createUploadBody: (fileName: string) => FormData;

  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  /** Reads a file bundled with the app; `assetId` is the value of its import. */
  readAssetBase64: (assetId: number) => Promise<string>;
  openReader: (uri: string) => Promise<FileReader>;

  /** Replaces any temporary file named `fileName`. */
  createTemporaryFile: (fileName: string) => FileWriter;
  /** Does nothing when the file is missing. */
  deleteTemporaryFile: (uri: string) => void;

  /** Deletes every media file, temporary file and cached image. */
  deleteAllFiles: () => Promise<void>;
}
