import fc from 'fast-check';
import { strFromU8, strToU8, zipSync } from 'fflate';

import { TransferError } from '@/domain/transfer/transferError';
import { addTestExhibit } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fakeServices';
import { exportArchive, openFileContent } from '@/test/support/transfer';

let services;
let archiveBytes;
let manifest;

beforeEach(async () => {
  services = await createFakeServices();
  addTestExhibit(services.database);
  const { bytes, entries } = await exportArchive(services);
  archiveBytes = bytes;
  manifest = JSON.parse(strFromU8(entries['museum.json']));
});

function zipManifest(overrides, otherEntries = {}) {
  return zipSync({
    ...otherEntries,
    'museum.json': strToU8(JSON.stringify({ ...manifest, ...overrides })),
  });
}

function zipExhibit(overrides) {
  return zipManifest({ exhibits: [{ ...manifest.exhibits[0], ...overrides }] });
}

function zipWithDeclaredSize(byteCount) {
  const bytes = Buffer.from(zipManifest({}));
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(bytes);
}

describe('openImportFile', () => {
  it('removes the byte order mark of a CSV', async () => {
    const { table } = await openFileContent(services, '\ufeff"Name"\nLamp');

    expect(table.rows[0].cells).toEqual(['Name']);
  });

  it.each([
    ['Windows-1252 text', 'notUtf8', () => strToU8('Nombre\nLámpara', true)],
    ['UTF-16 text', 'notUtf8', () => Buffer.from('\ufeffName\nLamp', 'utf16le')],
    ['a CSV over 20 MB', 'csvTooLarge', () => new Uint8Array(20 * 1024 * 1024 + 1)],
    ['an Excel workbook', 'workbook', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
    ['an unrelated ZIP', 'notAnArchive', () => zipSync({ 'notes.txt': strToU8('Lamp') })],
    ['an empty ZIP', 'notAnArchive', () => zipSync({})],
    ['a newer version', 'archiveTooNew', () => zipManifest({ version: 2, exhibits: {} })],
    ['a truncated archive', 'archiveDamaged', () => archiveBytes.slice(0, -30)],
    ['an entry larger than declared', 'archiveDamaged', () => zipWithDeclaredSize(10)],
    ['an entry smaller than declared', 'archiveDamaged', () => zipWithDeclaredSize(100_000)],
    ['a manifest declared as 1 GB', 'archiveTooLarge', () => zipWithDeclaredSize(2 ** 30)],
    ['a missing photo entry', 'archiveDamaged', () => zipExhibit({ photoPath: 'photos/001.jpg' })],
    ['a path as photo id', 'archiveDamaged', () => zipExhibit({ photoRemoteId: '../photo' })],
    ['dates out of order', 'archiveDamaged', () => zipExhibit({ boughtAt: '2027-01-01' })],
  ])('refuses %s as %s', async (_file, code, createContent) => {
    await expect(openFileContent(services, createContent())).rejects.toMatchObject({ code });
  });

  it('refuses an archive over 20 GB from its size alone', async () => {
    jest.spyOn(services.fileStore, 'openReader').mockResolvedValue({
      byteCount: 20 * 2 ** 30 + 1,
      readBytes: async (offset, length) => archiveBytes.slice(offset, offset + length),
      close: () => undefined,
    });

    await expect(openFileContent(services, archiveBytes)).rejects.toMatchObject({
      code: 'archiveTooLarge',
    });
  });

  it('reads a ZIP64 directory of more than 65,535 entries', async () => {
    const otherEntries = Object.fromEntries(
      Array.from({ length: 65_536 }, (_value, index) => [index, [new Uint8Array(), { level: 0 }]]),
    );

    const { exhibits } = await openFileContent(services, zipManifest({}, otherEntries));

    expect(exhibits).toMatchObject([{ name: 'Wool sweater' }]);
  });

  it('either refuses an archive with any one byte changed or reads the same exhibits', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(archiveBytes.length - 1), fc.nat(255), async (index, byte) => {
        const outcome = await openFileContent(services, archiveBytes.with(index, byte)).catch(
          (error) => error,
        );

        expect([
          expect.any(TransferError),
          expect.objectContaining({ exhibits: manifest.exhibits }),
        ]).toContainEqual(outcome);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
