import { buf as computeCrc32 } from 'crc-32';
import { UnzipInflate, UnzipPassThrough } from 'fflate';

import { checkArchiveSize } from '@/domain/transfer/limits';
import { TransferError } from '@/domain/transfer/transferError';
import type { FileReader } from '@/services/fileStore';

import { findDataOffset, readRange, type ZipEntry } from './zipDirectory';

// DEFLATE expands a chunk at most 1,032 times, which bounds what a false size can allocate.
const CHUNK_BYTE_COUNT = 64 * 1024;

/** Returns the entry's content after checking it against its declared size and checksum. */
export async function readZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  maxByteCount: number,
): Promise<Uint8Array> {
  const { path, byteCount, compressedByteCount } = entry;
  checkArchiveSize(byteCount, maxByteCount);

  const content = new Uint8Array(byteCount);
  let decodedByteCount = 0;
  // Content in any other compression method, or encrypted, fails the checksum.
  const decoder =
    entry.compressionMethod === UnzipInflate.compression
      ? new UnzipInflate()
      : new UnzipPassThrough();
  decoder.ondata = (error, chunk) => {
    if (error || decodedByteCount + chunk.length > byteCount) {
      throw new TransferError('archiveDamaged', `Cannot decode ${path} to ${byteCount} bytes`, {
        cause: error,
      });
    }
    content.set(chunk, decodedByteCount);
    decodedByteCount += chunk.length;
  };

  const dataOffset = await findDataOffset(reader, entry);
  for (let offset = 0; offset < compressedByteCount; offset += CHUNK_BYTE_COUNT) {
    const length = Math.min(CHUNK_BYTE_COUNT, compressedByteCount - offset);
    decoder.push(
      await readRange(reader, dataOffset + offset, length),
      offset + length === compressedByteCount,
    );
  }

  if (decodedByteCount !== byteCount || computeCrc32(content) !== entry.crc32) {
    throw new TransferError('archiveDamaged', `Size or CRC-32 mismatch in ${path}`);
  }
  return content;
}
