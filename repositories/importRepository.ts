import type { Database } from '@/database/database';
import { exhibits, tombstones } from '@/database/schema';
import { toExhibit } from '@/domain/archive/archivedExhibit';
import type { ArchivedExhibit, ManifestHeader } from '@/domain/archive/manifest';
import { toTimestamp } from '@/domain/dates/timestamp';
import type { EditContext } from '@/domain/edits/editContext';
import { deriveId } from '@/domain/transfer/deriveId';
import type { MuseumIds } from '@/domain/transfer/importPlan';
import { splitIntoBatches } from '@/lib/splitIntoBatches';

import { getHighestExhibitNumber, storeTombstones } from './exhibitRepository';
import { saveExhibits } from './exhibitWriteRepository';
import { enqueueRecords } from './outboxRepository';
import { requestPedestals } from './pedestalRepository';
import { saveReviews } from './reviewRepository';
import { updateSettings } from './settingsRepository';

// Each statement binds its rows as one JSON string, which this keeps near 1 MB.
const STATEMENT_ROW_COUNT = 1000;

interface ImportContent {
  exhibits: readonly ArchivedExhibit[];
  storedPhotoIds: ReadonlySet<string>;
  /** Null for CSV rows. */
  header: ManifestHeader | null;
}

export function listMuseumIds(database: Database): MuseumIds {
  const exhibitRows = database
    .select({ id: exhibits.id, photoId: exhibits.photoRemoteId })
    .from(exhibits)
    .all();
  const tombstoneRows = database.select({ id: tombstones.id }).from(tombstones).all();
  return {
    exhibitIds: new Set(exhibitRows.map(({ id }) => id)),
    tombstoneIds: new Set(tombstoneRows.map(({ id }) => id)),
    photoIds: new Set(exhibitRows.flatMap(({ photoId }) => photoId ?? [])),
  };
}

function saveRecords(
  database: Database,
  records: readonly ArchivedExhibit[],
  storedPhotoIds: ReadonlySet<string>,
): void {
  for (const batch of splitIntoBatches(records, STATEMENT_ROW_COUNT)) {
    saveExhibits(
      database,
      batch.map((record) => toExhibit(record, storedPhotoIds)),
    );
    saveReviews(
      database,
      batch.flatMap(({ id, review }) => (review ? [{ ...review, id }] : [])),
    );
    requestPedestals(database, {
      exhibitIds: batch.filter((record) => record.isOnPedestal).map(({ id }) => id),
    });
  }
}

/** A tombstone carries the number to the server and other devices, so that none reuses it. */
function reserveNumbersThrough(
  database: Database,
  highestNumber: number,
  { nowMs }: EditContext,
): void {
  if (highestNumber <= getHighestExhibitNumber(database)) return;
  const id = deriveId('highestNumber', highestNumber);
  const now = toTimestamp(nowMs);
  storeTombstones(database, [{ id, number: highestNumber, createdAt: now, deletedAt: now }]);
  enqueueRecords(database, 'exhibit', [id]);
}

/** Returns the exhibits that it added. Sync may have delivered or deleted some since the preview. */
export function addImportedExhibits(
  database: Database,
  content: ImportContent,
  context: EditContext,
): ArchivedExhibit[] {
  const { header, storedPhotoIds } = content;
  return database.transaction((transaction) => {
    const { exhibitIds, tombstoneIds } = listMuseumIds(transaction);
    const records = content.exhibits.filter(
      ({ id }) => !exhibitIds.has(id) && !tombstoneIds.has(id),
    );
    const highestNumber = getHighestExhibitNumber(transaction);

    if (header && highestNumber === 0) {
      saveRecords(transaction, records, storedPhotoIds);
      reserveNumbersThrough(transaction, header.highestNumber, context);
      updateSettings(transaction, header.preferences, context);
      return records;
    }

    const now = toTimestamp(context.nowMs);
    const appendedRecords = records.map((record, index) => ({
      ...record,
      number: highestNumber + index + 1,
      createdAt: now,
      updatedAt: now,
    }));
    saveRecords(transaction, appendedRecords, storedPhotoIds);
    return appendedRecords;
  });
}
