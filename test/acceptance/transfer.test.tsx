import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { storeExhibits } from '@/repositories/exhibitRepository';
import { deleteExhibits } from '@/repositories/exhibitWriteRepository';
import { doubleTapButton, pressControl, setSwitch } from '@/test/support/controls';
import { addTestExhibit, buildEditContext, buildExhibit } from '@/test/support/factories';
import { createTestServices, flushUpdates, renderApp } from '@/test/support/renderApp';
import { addPhotoExhibit, exportArchive, listStoredExhibits } from '@/test/support/transfer';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openScreen(routeName) {
  const { navigateTo } = await renderApp(services);
  await navigateTo(routeName);
}

async function pickFile(bytes) {
  const uri = services.fileStore.addTemporaryFile('picked', bytes);
  services.documentPicker.pickFile.mockResolvedValue({ uri, name: 'things', mimeType: null });
  await openScreen('ImportMuseum');
  await pressControl('Choose a file');
}

async function createArchive() {
  const [{ bytes }] = await Promise.all([
    exportArchive(services),
    jest.advanceTimersByTimeAsync(100),
  ]);
  return bytes;
}

async function previewCsv(text) {
  await pickFile(strToU8(text));
  await pressControl('Preview');
}

describe('Export', () => {
  it('hands a ZIP to the share sheet', async () => {
    await addPhotoExhibit(services);
    await openScreen('ExportMuseum');

    await pressControl('Create the file');
    await pressControl('Save or share');

    expect(services.shareSheet.sharedFiles).toEqual([
      { uri: 'memory:///temporary/vitrine-2026-06-15.zip', mimeType: 'application/zip' },
    ]);
  });

  it('says how many photos it could not fetch', async () => {
    storeExhibits(services.database, [
      buildExhibit({ photoRemoteId: services.crypto.createUuid() }),
    ]);
    await openScreen('ExportMuseum');

    await pressControl('Create the file');

    expect(screen.getByText('One photo is missing')).toBeOnTheScreen();
  });

  it('continues when the second tap of a double tap reaches Cancel', async () => {
    await addPhotoExhibit(services);
    services.fileStore.readBytes = () =>
      new Promise((resolve) => setTimeout(resolve, 300, new Uint8Array(1)));
    await openScreen('ExportMuseum');

    await doubleTapButton(/^(Create the file|Cancel)$/);

    expect(screen.getByRole('button', { name: 'Save or share' })).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    addTestExhibit(services.database);
    services.fileStore.isDiskFull = true;
    await openScreen('ExportMuseum');

    await pressControl('Create the file');

    expect(screen.getByRole('alert')).toHaveTextContent(/The file couldn’t be created/);
  });
});

describe('Import', () => {
  it('previews a CSV without writing it', async () => {
    await previewCsv('Item,Why,Date\nBlender,Duplicate,2024-03-09');

    expect(screen.getByText('Blender, one of two')).toBeOnTheScreen();
    expect(listStoredExhibits(services)).toEqual([]);
  });

  it('lists a refused row with its number and cause', async () => {
    await previewCsv('Name,Date\nMug,2024-03-09\nLamp,last spring');

    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(
      screen.getByText('Let go: “last spring” isn’t a full date. Write it like 2024-03-09.'),
    ).toBeOnTheScreen();
  });

  it('imports with the column that the user assigns', async () => {
    await pickFile(strToU8('Belonging,Date,Price\nLamp,2024-03-09,5'));

    await pressControl(/^Name/);
    await pressControl(/^Belonging/, 'radio');
    await pressControl('Preview');
    await pressControl('Import one exhibit');

    expect(listStoredExhibits(services)).toMatchObject([{ name: 'Lamp' }]);
  });

  it('imports with the date order that the user chooses', async () => {
    await previewCsv('Name,Date\nLamp,9/3/2024');

    await pressControl('Sep 3, 2024', 'radio');
    await pressControl('Import one exhibit');

    expect(listStoredExhibits(services)).toMatchObject([{ letGoAt: '2024-09-03' }]);
  });

  it('imports an undated row with the date that the user chooses', async () => {
    await previewCsv('Name\nLamp');

    await pressControl('Choose a date', 'radio');
    fireEvent.changeText(screen.getByLabelText('Let go'), '2025-01-01');
    await flushUpdates();
    await pressControl('Import one exhibit');

    expect(listStoredExhibits(services)).toMatchObject([{ letGoAt: '2025-01-01' }]);
  });

  it('explains how to save a file that is not UTF-8', async () => {
    await pickFile(strToU8('Nombre\nLámpara', true));

    expect(screen.getByText(/Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('says that an archive of this museum adds nothing', async () => {
    addTestExhibit(services.database);

    await pickFile(await createArchive());

    expect(screen.getByRole('heading', { name: 'Nothing new to add' })).toBeOnTheScreen();
  });

  it('offers to bring back a deleted exhibit', async () => {
    const exhibit = addTestExhibit(services.database);
    const bytes = await createArchive();
    deleteExhibits(services.database, [exhibit.id], buildEditContext());
    await pickFile(bytes);

    await setSwitch('Bring back one deleted exhibit', true);
    await pressControl('Import one exhibit');

    expect(screen.getByRole('heading', { name: 'One exhibit added' })).toBeOnTheScreen();
  });
});
