import type { CsvTable } from '@/domain/csv/csvTable';
import { parseCsvTable } from '@/domain/csv/parseCsvTable';
import { MAX_CSV_BYTE_COUNT } from '@/domain/transfer/limits';
import { TransferError } from '@/domain/transfer/transferError';
import type { FileReader, FileStore } from '@/services/fileStore';

import { type Archive, readArchive } from './readArchive';
import { type TransferTask, yieldAndCheckCancellation } from './transferTask';
import { isZipFile } from './zip/zipDirectory';

export interface ArchiveFile extends Archive {
  format: 'archive';
  uri: string;
}

export type ImportFile = ArchiveFile | { format: 'csv'; table: CsvTable };

async function readCsvText(reader: FileReader): Promise<string> {
  if (reader.byteCount > MAX_CSV_BYTE_COUNT) {
    throw new TransferError(
      'csvTooLarge',
      `byteCount ${reader.byteCount} exceeds ${MAX_CSV_BYTE_COUNT}`,
    );
  }
  const bytes = await reader.readBytes(0, reader.byteCount);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new TransferError('notUtf8', 'Expected UTF-8 text', { cause });
  }
}

/** Judges the format by content, because pickers report unreliable names and MIME types. */
export async function openImportFile(
  fileStore: FileStore,
  uri: string,
  task: TransferTask,
): Promise<ImportFile> {
  await yieldAndCheckCancellation(task);
  const reader = await fileStore.openReader(uri);
  try {
    return (await isZipFile(reader))
      ? { format: 'archive', uri, ...(await readArchive(reader, task)) }
      : { format: 'csv', table: parseCsvTable(await readCsvText(reader)) };
  } finally {
    reader.close();
  }
}
