/** A temporary copy of one of the user's files. The original is never touched. */
export interface IncomingFile {
  uri: string;
  name: string | null;
  mimeType: string | null;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<IncomingFile | null>;
}
