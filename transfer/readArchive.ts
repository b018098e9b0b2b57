import {
  type ArchivedExhibit,
  CSV_FILE_NAME,
  MANIFEST_FILE_NAME,
  type ManifestHeader,
  parseArchivedExhibit,
  parseManifest,
} from '@/domain/archive/manifest';
import {
  checkArchiveSize,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_IMAGE_BYTE_COUNT,
  MAX_MANIFEST_BYTE_COUNT,
} from '@/domain/transfer/limits';
import { TransferError } from '@/domain/transfer/transferError';
import type { FileReader } from '@/services/fileStore';

import { forEachBatch, type TransferTask } from './transferTask';
import { readZipEntry } from './zip/readZipEntry';
import { listZipEntries, type ZipEntry } from './zip/zipDirectory';

export interface Archive {
  header: ManifestHeader;
  exhibits: ArchivedExhibit[];
  /** By path relative to the manifest. A path is only ever a key, never a file name. */
  entries: ReadonlyMap<string, ZipEntry>;
}

// Excel, OpenDocument and Numbers workbooks are ZIP files too.
const WORKBOOK_ENTRY_PATTERN = /^(xl\/|content\.xml$|Index\/)/;

function findManifestEntry(entries: readonly ZipEntry[]): ZipEntry {
  const [manifestEntry, ...otherManifests] = entries.filter(
    ({ path }) => path.split('/').at(-1) === MANIFEST_FILE_NAME,
  );
  if (manifestEntry && otherManifests.length === 0) return manifestEntry;

  const isWorkbook = entries.some(({ path }) => WORKBOOK_ENTRY_PATTERN.test(path));
  throw new TransferError(
    isWorkbook ? 'workbook' : 'notAnArchive',
    `Expected exactly one ${MANIFEST_FILE_NAME}`,
  );
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new TransferError('archiveDamaged', `${MANIFEST_FILE_NAME} is not UTF-8 JSON`, { cause });
  }
}

export function getImageEntry({ entries }: Archive, path: string): ZipEntry {
  const entry = entries.get(path);
  if (!entry) throw new TransferError('archiveDamaged', `Missing entry ${path}`);
  return entry;
}

/** Uses declared sizes to refuse early. Reading an entry proves its declared size. */
function checkImageEntries(archive: Archive): void {
  let totalByteCount = 0;
  for (const path of archive.exhibits.flatMap((exhibit) => [
    exhibit.photoPath,
    exhibit.cutoutPath,
  ])) {
    const byteCount = path === null ? 0 : getImageEntry(archive, path).byteCount;
    checkArchiveSize(byteCount, MAX_IMAGE_BYTE_COUNT);
    totalByteCount += byteCount;
  }
  checkArchiveSize(totalByteCount, MAX_ARCHIVE_BYTE_COUNT);
}

/** Reads and validates everything except the content of the images. */
export async function readArchive(reader: FileReader, task: TransferTask): Promise<Archive> {
  checkArchiveSize(reader.byteCount, MAX_ARCHIVE_BYTE_COUNT);
  const zipEntries = await listZipEntries(reader);
  const manifestEntry = findManifestEntry(zipEntries);
  const manifestBytes = await readZipEntry(reader, manifestEntry, MAX_MANIFEST_BYTE_COUNT);
  const { exhibits: records, ...header } = parseManifest(parseJson(manifestBytes));

  const exhibits: ArchivedExhibit[] = [];
  await forEachBatch(records, { task, phase: 'readingExhibits' }, (batch) => {
    exhibits.push(...batch.map(parseArchivedExhibit));
  });

  // Zipping an extracted archive again usually puts everything in one top-level directory.
  const rootPath = manifestEntry.path.slice(0, -MANIFEST_FILE_NAME.length);
  const entries = new Map(
    zipEntries
      .filter(({ path }) => path.startsWith(rootPath))
      .map((entry) => [entry.path.slice(rootPath.length), entry]),
  );
  const csvEntry = entries.get(CSV_FILE_NAME);
  if (csvEntry) await readZipEntry(reader, csvEntry, MAX_MANIFEST_BYTE_COUNT);

  const archive = { header, exhibits, entries };
  checkImageEntries(archive);
  return archive;
}
