export interface TransferCounts {
  exhibitCount: number;
  photoCount: number;
  missingPhotoCount: number;
}

export interface ExportResult extends TransferCounts {
  uri: string;
  fileName: string;
  byteCount: number;
}

export interface ImportResult extends TransferCounts {
  /** The latest year that received an exhibit. */
  latestYear: number | undefined;
}
