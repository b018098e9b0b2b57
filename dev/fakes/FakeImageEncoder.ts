import { type ImageEncoder, UnreadableImageError } from '@/services/imageEncoder';

import type { MemoryFileStore } from './MemoryFileStore';

const JPEG_SIGNATURE = [0xff, 0xd8];

/** Copies a JPEG unchanged and refuses anything else. */
export class FakeImageEncoder implements ImageEncoder {
  private encodedCount = 0;

  constructor(private readonly fileStore: MemoryFileStore) {}

  async encodeJpeg(sourceUri: string): Promise<string> {
    const bytes = this.fileStore.bytesByUri.get(sourceUri);
    if (!bytes || JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
      throw new UnreadableImageError(sourceUri);
    }
    this.encodedCount += 1;
    return this.fileStore.addTemporaryFile(`encoded-${this.encodedCount}.jpg`, bytes);
  }
}
