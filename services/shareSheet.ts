export interface OutgoingFile {
  uri: string;
  mimeType: 'image/png' | 'application/pdf' | 'application/zip';
}

/** Both methods also resolve when the user cancels. */
export interface ShareSheet {
  shareFile: (file: OutgoingFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
