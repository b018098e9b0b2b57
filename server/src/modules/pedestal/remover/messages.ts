import type { EncodedImage } from '../../media/photo.js';
import type { Region } from '../schemas.js';

export interface CutoutRequest {
  photo: Buffer;
  region: Region;
}

export type CutoutResult =
  | { status: 'ready'; cutout: EncodedImage }
  | { status: 'no_subject' }
  | { status: 'failed'; error: unknown };

export interface CutoutResponse {
  result: CutoutResult;
  /** The child process's maximum resident set size since it started. */
  peakMemoryKb: number;
}
