import { strFromU8, unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function exportMuseum(phone: Phone) {
  await phone.openTab('Account');
  await phone.pressButton('Export museum');
  await phone.pressButton('Create the file');
  return phone.receiveSharedFile('Save or share');
}

async function pickImportFile(phone: Phone, file) {
  await phone.openTab('Account');
  await phone.pressButton('Import museum');
  await phone.pickFiles('Choose a file', file);
}

/** Leaves out cut-outs, which the server makes again in its own time. */
function readArchiveContent(archivePath: string) {
  const entries = unzipSync(readFileSync(archivePath));
  const { exhibits, highestNumber } = JSON.parse(strFromU8(entries['museum.json']));
  return {
    highestNumber,
    csv: strFromU8(entries['exhibits.csv']),
    exhibits: exhibits.map(({ cutoutPath, updatedAt, ...exhibit }) => ({
      ...exhibit,
      photoHash:
        exhibit.photoPath && createHash('sha256').update(entries[exhibit.photoPath]).digest('hex'),
    })),
  };
}

test('an export imported on a new phone reproduces the museum', async ({ openPhone }) => {
  const oldPhone = await openPhone({ isOffline: true });
  await oldPhone.runDevAction('Load sample museum');
  const archivePath = await exportMuseum(oldPhone);

  const newPhone = await openPhone({ isOffline: true });
  await pickImportFile(newPhone, archivePath);
  await newPhone.pressButton('Import 40 exhibits');
  await newPhone.pressButton('See the gallery');

  expect(readArchiveContent(await exportMuseum(newPhone))).toEqual(readArchiveContent(archivePath));
});

test('an imported pedestal gets its cut-out from the server', async ({ openPhone, server }) => {
  const phone = await openPhone();

  await pickImportFile(phone, 'test/fixtures/archive-v1.zip');
  await phone.pressButton('Import 3 exhibits');

  await expect
    .poll(() =>
      server.query('SELECT number FROM exhibits WHERE name = $1 AND cutout_remote_id IS NOT NULL', [
        'マグカップ',
      ]),
    )
    .toEqual([{ number: 3 }]);
});

test('a Spanish spreadsheet becomes exhibits in the Gallery', async ({ openPhone }) => {
  const phone = await openPhone();
  const text =
    '\ufeffLimpieza\r\n\r\nArtículo;Motivo;Precio;Fecha\r\nBatidora;Repetido;45,50 €;9/3/2024\r\n';

  await pickImportFile(phone, {
    name: 'cosas.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
  await phone.pressButton('Preview');
  await phone.selectChip('Mar 9, 2024');
  await phone.pressButton('Import one exhibit');
  await phone.pressButton('See the gallery');

  await expect(phone.getText('Batidora, one of two')).toBeVisible();
});
