export type CameraResult =
  { status: 'taken'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

/** Every URI is that of a temporary file. */
export interface PhotoPicker {
  takePhoto: () => Promise<CameraResult>;
  /** Resolves with no URIs when the user cancels. The system's picker needs no permission. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Returns, once, the photos chosen while Android had destroyed the app's activity. */
  recoverPendingPhotos: () => Promise<string[]>;
}
