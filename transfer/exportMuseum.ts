import type { Database } from '@/database/database';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  type ArchivedExhibit,
  CSV_FILE_NAME,
  MANIFEST_FILE_NAME,
  type ManifestHeader,
} from '@/domain/archive/manifest';
import { type CsvLocale, formatCsvHeader, formatCsvRows } from '@/domain/csv/formatCsv';
import { toTimestamp } from '@/domain/dates/timestamp';
import type { EditContext } from '@/domain/edits/editContext';
import type { ExportResult } from '@/domain/transfer/results';
import { getHighestExhibitNumber } from '@/repositories/exhibitRepository';
import { lastExportUriState, listExportRecords } from '@/repositories/exportRepository';
import { getSettings } from '@/repositories/settingsRepository';

import { type ImageSource, packImages } from './packImages';
import { forEachBatch, type TransferTask } from './transferTask';
import { ZipWriter } from './zip/ZipWriter';

function createManifestHeader(database: Database, nowMs: number): ManifestHeader {
  const { displayCurrency, notificationsOn } = getSettings(database);
  return {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    exportedAt: toTimestamp(nowMs),
    highestNumber: getHighestExhibitNumber(database),
    preferences: { displayCurrency, notificationsOn },
  };
}

/** Writes the JSON in parts, one exhibit on each line, so that it is never one large string. */
function packManifest(
  zipWriter: ZipWriter,
  header: ManifestHeader,
  exhibits: readonly ArchivedExhibit[],
  task: TransferTask,
): Promise<void> {
  return zipWriter.addText(MANIFEST_FILE_NAME, async (appendText) => {
    appendText(JSON.stringify(header).replace(/}$/, ',"exhibits":['));
    await forEachBatch(exhibits, { task, phase: 'packingExhibits' }, (batch, startIndex) => {
      const lines = batch.map((exhibit) => `\n${JSON.stringify(exhibit)}`).join(',');
      appendText(startIndex === 0 ? lines : `,${lines}`);
    });
    appendText('\n]}\n');
  });
}

function packCsv(
  zipWriter: ZipWriter,
  locale: CsvLocale,
  exhibits: readonly ArchivedExhibit[],
  task: TransferTask,
): Promise<void> {
  return zipWriter.addText(CSV_FILE_NAME, async (appendText) => {
    appendText(formatCsvHeader(locale));
    await forEachBatch(exhibits, { task, phase: 'packingRows' }, (batch) =>
      appendText(formatCsvRows(batch, locale)),
    );
  });
}

/** Streams the museum to a temporary ZIP file. On failure or cancellation it leaves no file. */
export async function exportMuseum(
  dependencies: ImageSource & { database: Database },
  context: CsvLocale & Pick<EditContext, 'nowMs' | 'today'>,
  task: TransferTask,
): Promise<ExportResult> {
  const { database, fileStore } = dependencies;
  // Another app may still be reading a shared archive, so each one stays until the next export.
  const previousUri = lastExportUriState.read(database);
  if (previousUri !== null) fileStore.deleteTemporaryFile(previousUri);

  const header = createManifestHeader(database, context.nowMs);
  const records = listExportRecords(database);
  const fileName = `vitrine-${context.today}.zip`;
  const fileWriter = fileStore.createTemporaryFile(fileName);
  const zipWriter = new ZipWriter(fileWriter);
  let exhibits: ArchivedExhibit[];
  try {
    exhibits = await packImages(zipWriter, records, dependencies, task);
    await packManifest(zipWriter, header, exhibits, task);
    await packCsv(zipWriter, context, exhibits, task);
    zipWriter.writeDirectory();
  } catch (error) {
    fileStore.deleteTemporaryFile(fileWriter.close());
    throw error;
  }

  const uri = fileWriter.close();
  lastExportUriState.write(database, uri);
  return {
    uri,
    fileName,
    byteCount: zipWriter.byteCount,
    exhibitCount: exhibits.length,
    photoCount: exhibits.filter(({ photoPath }) => photoPath).length,
    missingPhotoCount: exhibits.filter(
      ({ photoRemoteId, photoPath }) => photoRemoteId && !photoPath,
    ).length,
  };
}
