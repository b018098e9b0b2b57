import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import {
  checkArchiveSize,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_IMAGE_BYTE_COUNT,
  MAX_MANIFEST_BYTE_COUNT,
} from '@/domain/transfer/limits';
import type { FileWriter } from '@/services/fileStore';

/** Streams one entry at a time to a file. It throws rather than exceed the limits of import. */
export class ZipWriter {
  byteCount = 0;
  private readonly zip: Zip;

  constructor(fileWriter: FileWriter) {
    this.zip = new Zip((error, chunk) => {
      if (error) throw error;
      this.byteCount += chunk.length;
      checkArchiveSize(this.byteCount, MAX_ARCHIVE_BYTE_COUNT);
      fileWriter.appendBytes(chunk);
    });
  }

  /** Stores `bytes` as they are, since images are already compressed. */
  addImage(path: string, bytes: Uint8Array): void {
    checkArchiveSize(bytes.length, MAX_IMAGE_BYTE_COUNT);
    const entry = new ZipPassThrough(path);
    this.zip.add(entry);
    entry.push(bytes, true);
  }

  async addText(
    path: string,
    writeText: (appendText: (text: string) => void) => Promise<void>,
  ): Promise<void> {
    const entry = new ZipDeflate(path, { level: 1 });
    this.zip.add(entry);
    await writeText((text) => {
      entry.push(strToU8(text));
      checkArchiveSize(entry.size, MAX_MANIFEST_BYTE_COUNT);
    });
    entry.push(new Uint8Array(), true);
  }

  writeDirectory(): void {
    this.zip.end();
  }
}
