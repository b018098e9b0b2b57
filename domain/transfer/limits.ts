import { TransferError } from './transferError';

export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

export const MAX_CSV_BYTE_COUNT = 20 * MEGABYTE;
export const MAX_CSV_ROW_COUNT = 50_000;
export const MAX_CSV_COLUMN_COUNT = 200;

export const MAX_ARCHIVE_BYTE_COUNT = 20 * GIGABYTE;
export const MAX_MANIFEST_BYTE_COUNT = 100 * MEGABYTE;
export const MAX_IMAGE_BYTE_COUNT = 30 * MEGABYTE;

export function checkArchiveSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new TransferError('archiveTooLarge', `byteCount ${byteCount} exceeds ${maxByteCount}`);
  }
}
