import { strToU8, unzipSync } from 'fflate';

import { suggestCsvOptions } from '@/domain/csv/csvOptions';
import { parseCsvTable } from '@/domain/csv/parseCsvTable';
import { listExportRecords } from '@/repositories/exportRepository';
import { storePhoto } from '@/repositories/mediaFileRepository';
import { analyzeCsv } from '@/transfer/analyzeCsv';
import { exportMuseum } from '@/transfer/exportMuseum';
import { importExhibits } from '@/transfer/importExhibits';
import { openImportFile } from '@/transfer/openImportFile';

import { addTestExhibit, buildEditContext } from './factories';
import { addPickedPhoto } from './photos';

/** `shouldCancel` sees each progress report. */
export function createTestTask(shouldCancel = (_progress) => false) {
  const controller = new AbortController();
  const progressReports = [];
  return {
    progressReports,
    signal: controller.signal,
    onProgress(progress) {
      progressReports.push(progress);
      if (shouldCancel(progress)) controller.abort();
    },
  };
}

export function listStoredExhibits({ database }) {
  return listExportRecords(database).map(({ exhibit }) => exhibit);
}

export async function addPhotoExhibit(services, input = {}) {
  const photoRemoteId = await storePhoto(services, addPickedPhoto(services.fileStore));
  return addTestExhibit(services.database, { name: 'Camera', photoRemoteId, ...input });
}

/** Reads `text` with the suggested options, as changed by `optionChanges`. */
export function analyzeCsvText(
  text,
  { localeTag = 'en-US', task = createTestTask(), ...optionChanges } = {},
) {
  const table = parseCsvTable(text);
  const options = { ...suggestCsvOptions(table, 'USD'), ...optionChanges };
  return analyzeCsv({ table, options, localeTag, editContext: buildEditContext() }, task);
}

export async function importCsvText(
  services,
  text,
  { shouldRestoreDeleted = false, ...options } = {},
) {
  const { exhibits } = await analyzeCsvText(text, options);
  const request = { file: { format: 'csv' }, exhibits, shouldRestoreDeleted };
  return importExhibits(services, request, buildEditContext(), createTestTask());
}

export function openFileContent({ fileStore }, content) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return openImportFile(fileStore, fileStore.addTemporaryFile('picked', bytes), createTestTask());
}

export async function importArchive(
  services,
  bytes,
  { shouldRestoreDeleted = false, task = createTestTask(), ...context } = {},
) {
  const file = await openFileContent(services, bytes);
  const request = { file, exhibits: file.exhibits, shouldRestoreDeleted };
  return importExhibits(services, request, buildEditContext(context), task);
}

export async function exportArchive(
  services,
  { downloadMedia = async () => null, task = createTestTask() } = {},
) {
  const context = { ...buildEditContext(), language: 'en', localeTag: 'en-US' };
  const result = await exportMuseum({ ...services, downloadMedia }, context, task);
  const bytes = await services.fileStore.readBytes(result.uri);
  return { result, bytes, entries: unzipSync(bytes) };
}
