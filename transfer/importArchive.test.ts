import { strFromU8, strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { deleteExhibits } from '@/repositories/exhibitWriteRepository';
import { storeExhibits } from '@/repositories/exhibitRepository';
import { listExportRecords } from '@/repositories/exportRepository';
import { findPedestalRequest } from '@/repositories/pedestalRepository';
import { getSettings } from '@/repositories/settingsRepository';
import { addTestExhibit, buildEditContext } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fakeServices';
import {
  addPhotoExhibit,
  createTestTask,
  exportArchive,
  importArchive,
  importCsvText,
  listStoredExhibits,
} from '@/test/support/transfer';

const VERSION_1_ARCHIVE = new Uint8Array(
  readFileSync(path.join(__dirname, '../test/fixtures/archive-v1.zip')),
);

let source;
let target;

beforeEach(async () => {
  source = await createFakeServices();
  target = await createFakeServices();
});

function readPhoto({ fileStore }, { photoFileName }) {
  return fileStore.readBytes(fileStore.getMediaUri(photoFileName));
}

function getMuseumState(services) {
  return {
    exhibits: listStoredExhibits(services),
    uris: [...services.fileStore.bytesByUri.keys()],
  };
}

const UNCHANGED_STATE = { exhibits: [], uris: ['memory:///temporary/picked'] };

describe('the version 1 archive in an empty museum', () => {
  beforeEach(() => importArchive(target, VERSION_1_ARCHIVE));

  it('restores the exhibits with their numbers and answers', () => {
    expect(listExportRecords(target.database)).toMatchObject([
      {
        exhibit: {
          number: 1,
          title: 'Wool sweater, hardly worn',
          priceMinor: 8550,
          priceCurrency: 'EUR',
          boughtAt: '2023-01-01',
          lastUsedAt: '2023-02-01',
          letGoAt: '2024-01-01',
          disposalMethod: 'donated',
        },
        review: { outcome: 'answered', answer: 'no_regret' },
      },
      { exhibit: { number: 3, name: 'マグカップ', photoThumbnailFileName: expect.any(String) } },
      { exhibit: { number: 4, name: '=우산', title: 'Adiós, paraguas', isTitleEdited: true } },
    ]);
  });

  it('does not reuse the number of the deleted last exhibit', () => {
    expect(addTestExhibit(target.database).number).toBe(6);
  });

  it('queues the pedestal again', () => {
    const mug = listStoredExhibits(target)[1];

    expect(findPedestalRequest(target.database, mug.id)).toMatchObject({
      action: 'create',
      errorCode: null,
    });
  });

  it('restores the display currency', () => {
    expect(getSettings(target.database).displayCurrency).toBe('EUR');
  });

  it('is reproduced exactly by another export and import', async () => {
    await importArchive(source, (await exportArchive(target)).bytes);

    expect(listExportRecords(source.database)).toEqual(listExportRecords(target.database));
  });

  it('adds nothing the second time', async () => {
    const expectedState = getMuseumState(target);

    await importArchive(target, VERSION_1_ARCHIVE);

    expect(getMuseumState(target)).toEqual(expectedState);
  });

  it('adds nothing from its own CSV', async () => {
    const { entries } = await exportArchive(target);

    const result = await importCsvText(target, strFromU8(entries['exhibits.csv']));

    expect(result.exhibitCount).toBe(0);
  });

  it('restores a deleted exhibit with its photo and a new number', async () => {
    const mug = listStoredExhibits(target)[1];
    deleteExhibits(target.database, [mug.id], buildEditContext());

    await importArchive(target, VERSION_1_ARCHIVE, { shouldRestoreDeleted: true });

    const restoredMug = listStoredExhibits(target)[2];
    expect(restoredMug).toMatchObject({ number: 6, name: 'マグカップ' });
    expect(restoredMug.photoFileName).not.toBe(mug.photoFileName);
    expect(target.fileStore.listMediaFileNames()).toContain(restoredMug.photoFileName);
  });
});

describe('importing an archive', () => {
  it('appends to a museum that has exhibits, with a new createdAt', async () => {
    addTestExhibit(target.database, { name: 'Lamp' });

    await importArchive(target, VERSION_1_ARCHIVE, { nowMs: Date.parse('2026-07-01T00:00:00Z') });

    const createdAt = '2026-07-01T00:00:00.000Z';
    expect(listStoredExhibits(target)).toMatchObject([
      { number: 1, name: 'Lamp' },
      { number: 2, createdAt },
      { number: 3, createdAt },
      { number: 4, createdAt },
    ]);
  });

  it('keeps the bytes of a photo that contains ZIP signatures', async () => {
    const exhibit = await addPhotoExhibit(source);
    const photo = strToU8(
      '\xff\xd8 PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06 padding of the photo',
      true,
    );
    await source.fileStore.writeMedia(exhibit.photoFileName, photo);

    await importArchive(target, (await exportArchive(source)).bytes);

    expect(await readPhoto(target, exhibit)).toEqual(photo);
  });

  it('reads an archive that was extracted and compressed again on macOS', async () => {
    const exhibit = await addPhotoExhibit(source);
    const { entries } = await exportArchive(source);

    await importArchive(
      target,
      zipSync({
        'vitrine copy': entries,
        '__MACOSX/vitrine copy/._museum.json': strToU8('metadata'),
      }),
    );

    expect(Buffer.compare(await readPhoto(target, exhibit), await readPhoto(source, exhibit))).toBe(
      0,
    );
  });

  it('accepts a let-go date from a time zone that is a day ahead', async () => {
    addTestExhibit(source.database, { letGoAt: '2026-06-16' });

    const result = await importArchive(target, (await exportArchive(source)).bytes);

    expect(result.exhibitCount).toBe(1);
  });

  it('imports an exhibit without its unreadable photo, as an edit that any other beats', async () => {
    const exhibit = await addPhotoExhibit(source);
    await source.fileStore.writeMedia(exhibit.photoFileName, strToU8('not an image'));

    const result = await importArchive(target, (await exportArchive(source)).bytes);

    expect(result.missingPhotoCount).toBe(1);
    expect(listStoredExhibits(target)).toMatchObject([
      { photoRemoteId: null, editedAt: { photo: 0 } },
    ]);
  });

  it('does not overwrite an exhibit that sync delivers meanwhile', async () => {
    const exhibit = addTestExhibit(source.database);
    const task = {
      ...createTestTask(),
      onProgress: () => storeExhibits(target.database, [{ ...exhibit, name: 'Renamed' }]),
    };

    await importArchive(target, (await exportArchive(source)).bytes, { task });

    expect(listStoredExhibits(target)).toMatchObject([{ name: 'Renamed' }]);
  });
});

describe('a failed archive import', () => {
  let bytes;

  beforeEach(async () => {
    await addPhotoExhibit(source);
    await addPhotoExhibit(source);
    ({ bytes } = await exportArchive(source));
  });

  it('changes nothing when one bit of the second photo is wrong', async () => {
    bytes[Math.round(bytes.length * 0.7)] ^= 1;

    await expect(importArchive(target, bytes)).rejects.toMatchObject({ code: 'archiveDamaged' });

    expect(getMuseumState(target)).toEqual(UNCHANGED_STATE);
  });

  it.each([1, 2])('changes nothing when cancelled after %i of 2 photos', async (photoCount) => {
    const task = createTestTask(({ completedCount }) => completedCount === photoCount);

    await expect(importArchive(target, bytes, { task })).rejects.toMatchObject({
      code: 'cancelled',
    });

    expect(getMuseumState(target)).toEqual(UNCHANGED_STATE);
  });

  it('changes nothing when the disk fills up', async () => {
    function onProgress({ completedCount }) {
      target.fileStore.isDiskFull = completedCount === 1;
    }

    await expect(
      importArchive(target, bytes, { task: { ...createTestTask(), onProgress } }),
    ).rejects.toThrow('ENOSPC');

    expect(getMuseumState(target)).toEqual(UNCHANGED_STATE);
  });
});
