import { strFromU8 } from 'fflate';

import { MEGABYTE } from '@/domain/transfer/limits';
import { TransferError } from '@/domain/transfer/transferError';
import type { FileReader } from '@/services/fileStore';

// fflate reads either a whole archive in memory or a stream. Its stream reader finds the end of an
// entry by searching for a signature, which also occurs by chance inside photos. This module
// therefore reads the central directory. Offsets follow sections 4.3 and 4.5.3 of PKWARE's APPNOTE.

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  crc32: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
type RecordType = typeof END_RECORD;

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTE_COUNT = 50 * MEGABYTE;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findRecord(bytes: Uint8Array, offset: number, type: RecordType): DataView | null {
  if (offset < 0 || offset + type.length > bytes.length) return null;
  const record = toDataView(bytes.subarray(offset, offset + type.length));
  return record.getUint32(0, true) === type.signature ? record : null;
}

function requireRecord(bytes: Uint8Array, offset: number, type: RecordType): DataView {
  const record = findRecord(bytes, offset, type);
  if (record) return record;
  throw new TransferError(
    'archiveDamaged',
    `Expected ZIP signature 0x${type.signature.toString(16)}`,
  );
}

export async function readRange(
  reader: FileReader,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length <= reader.byteCount) return reader.readBytes(offset, length);
  throw new TransferError(
    'archiveDamaged',
    `offset ${offset} + length ${length} exceeds byteCount ${reader.byteCount}`,
  );
}

export async function isZipFile(reader: FileReader): Promise<boolean> {
  const bytes = await reader.readBytes(0, LOCAL_HEADER.length);
  return [LOCAL_HEADER, END_RECORD].some((type) => findRecord(bytes, 0, type));
}

async function locateDirectory(reader: FileReader): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(
    reader.byteCount,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH,
  );
  const tail = await readRange(reader, reader.byteCount - tailLength, tailLength);
  let endOffset = tail.length - END_RECORD.length;
  while (endOffset > 0 && !findRecord(tail, endOffset, END_RECORD)) endOffset -= 1;
  const endRecord = requireRecord(tail, endOffset, END_RECORD);

  const locator = findRecord(tail, endOffset - ZIP64_LOCATOR.length, ZIP64_LOCATOR);
  if (!locator)
    return { length: endRecord.getUint32(12, true), offset: endRecord.getUint32(16, true) };

  const zip64Bytes = await readRange(reader, getUint64(locator, 8), ZIP64_END_RECORD.length);
  const zip64Record = requireRecord(zip64Bytes, 0, ZIP64_END_RECORD);
  return { length: getUint64(zip64Record, 40), offset: getUint64(zip64Record, 48) };
}

function listZip64Values(extraFields: DataView): number[] {
  const values: number[] = [];
  let offset = 0;
  while (offset + 4 <= extraFields.byteLength) {
    const endOffset = Math.min(
      offset + 4 + extraFields.getUint16(offset + 2, true),
      extraFields.byteLength,
    );
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      for (let valueOffset = offset + 4; valueOffset + 8 <= endOffset; valueOffset += 8) {
        values.push(getUint64(extraFields, valueOffset));
      }
    }
    offset = endOffset;
  }
  return values;
}

function parseEntry(record: DataView, nameBytes: Uint8Array, extraBytes: Uint8Array): ZipEntry {
  // The ZIP64 field holds only the values that overflow, in the order in which they are read below.
  const zip64Values = listZip64Values(toDataView(extraBytes));
  function readSize(offset: number): number {
    const value = record.getUint32(offset, true);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  }
  return {
    // Windows PowerShell 5 separates directories with backslashes.
    path: strFromU8(nameBytes).replace(/\\/g, '/'),
    compressionMethod: record.getUint16(10, true),
    crc32: record.getInt32(16, true),
    byteCount: readSize(24),
    compressedByteCount: readSize(20),
    headerOffset: readSize(42),
  };
}

export async function listZipEntries(reader: FileReader): Promise<ZipEntry[]> {
  const { offset, length } = await locateDirectory(reader);
  if (length > MAX_DIRECTORY_BYTE_COUNT) {
    throw new TransferError(
      'archiveDamaged',
      `Central directory length ${length} exceeds ${MAX_DIRECTORY_BYTE_COUNT}`,
    );
  }

  const bytes = await readRange(reader, offset, length);
  const entries: ZipEntry[] = [];
  let recordOffset = 0;
  while (recordOffset < bytes.length) {
    const record = requireRecord(bytes, recordOffset, DIRECTORY_RECORD);
    const nameOffset = recordOffset + DIRECTORY_RECORD.length;
    const extraOffset = nameOffset + record.getUint16(28, true);
    const commentOffset = extraOffset + record.getUint16(30, true);
    entries.push(
      parseEntry(
        record,
        bytes.subarray(nameOffset, extraOffset),
        bytes.subarray(extraOffset, commentOffset),
      ),
    );
    recordOffset = commentOffset + record.getUint16(32, true);
  }
  return entries;
}

export async function findDataOffset(
  reader: FileReader,
  { headerOffset }: ZipEntry,
): Promise<number> {
  const header = requireRecord(
    await readRange(reader, headerOffset, LOCAL_HEADER.length),
    0,
    LOCAL_HEADER,
  );
  return (
    headerOffset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true)
  );
}
