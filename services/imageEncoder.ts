export class UnreadableImageError extends Error {
  constructor(sourceUri: string, cause?: unknown) {
    super(`Cannot decode the image at sourceUri ${sourceUri}`, { cause });
  }
}

export interface ImageEncoder {
  /**
   * Writes an upright JPEG without metadata, at most `maxEdgePixels` wide and high, to a temporary
   * file and returns its URI. Rejects with `UnreadableImageError` when decoding fails.
   */
  encodeJpeg: (sourceUri: string, maxEdgePixels: number) => Promise<string>;
}
