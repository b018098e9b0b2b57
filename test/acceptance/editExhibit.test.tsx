import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { deleteExhibits, updateExhibits } from '@/repositories/exhibitWriteRepository';
import { storePhoto } from '@/repositories/mediaFileRepository';
import { enterText, pressControl } from '@/test/support/controls';

import {
  buildSharedPhoto,
  choosePhotoSource,
  listSavedExhibits,
  shareFiles,
  takePhoto,
} from '../support/exhibitForm';
import { addTestExhibit, buildEditContext } from '../support/factories';
import { addPickedPhoto } from '../support/photos';
import { createTestServices, flushUpdates, renderApp } from '../support/renderApp';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function openEdit(input = {}, section = undefined) {
  const exhibitId = addTestExhibit(services.database, input).id;
  const app = await renderApp(services);
  await app.navigateTo('EditExhibit', { exhibitId, section });
  return { ...app, exhibitId };
}

function storeTestPhoto() {
  const uri = addPickedPhoto(services.fileStore);
  return storePhoto(services, uri).finally(() => services.fileStore.deleteTemporaryFile(uri));
}

describe('Edit', () => {
  it('restores the generated title when the edited one is cleared', async () => {
    await openEdit({ editedTitle: 'A gift' });

    await enterText('Title', '');
    await pressControl('Save');

    expect(listSavedExhibits(services)).toMatchObject([
      { title: 'Wool sweater, never once worn', isTitleEdited: false },
    ]);
  });

  it('reopens with the changes made since it was last open', async () => {
    const { exhibitId, navigateTo, user } = await openEdit();
    await pressControl('Close');
    await user.longPress(screen.getByRole('button', { name: /^No\. 001/ }));
    await pressControl('Reason');
    await pressControl('Broken');

    await navigateTo('EditExhibit', { exhibitId });

    expect(screen.getByRole('radio', { name: 'Broken' })).toBeChecked();
  });

  it('keeps a change that sync brought in meanwhile', async () => {
    const { exhibitId } = await openEdit();
    await enterText('Title', 'A gift');
    const remoteUpdate = { exhibitIds: [exhibitId], changes: { name: 'Cardigan' } };
    updateExhibits(services.database, remoteUpdate, buildEditContext());

    await pressControl('Save');

    expect(listSavedExhibits(services)).toMatchObject([{ name: 'Cardigan', title: 'A gift' }]);
  });

  it('clears an optional date in the section that the route opens', async () => {
    await openEdit({ boughtAt: '2020-01-01' }, 'priceAndDates');

    await pressControl(/^Bought/);
    await pressControl('Clear the date');
    await pressControl('Save');

    expect(listSavedExhibits(services)).toMatchObject([{ boughtAt: null }]);
  });

  it('keeps only the files of the new photo after a replacement', async () => {
    const oldPhotoId = await storeTestPhoto();
    await openEdit({ photoRemoteId: oldPhotoId });

    await takePhoto(services);
    await pressControl('Save');

    const [{ photoRemoteId, photoFileName, photoThumbnailFileName }] = listSavedExhibits(services);
    expect(photoRemoteId).not.toBe(oldPhotoId);
    expect(services.fileStore.listMediaFileNames()).toEqual([
      photoFileName,
      photoThumbnailFileName,
    ]);
  });

  it('asks before closing, and then deletes only the unsaved photo', async () => {
    const photoId = await storeTestPhoto();
    await openEdit({ photoRemoteId: photoId });
    await takePhoto(services);

    await pressControl('Close');
    await pressControl('Discard');
    await flushUpdates();

    expect([...services.fileStore.bytesByUri.keys()]).toEqual([
      `memory:///media/${photoId}.full.jpg`,
      `memory:///media/${photoId}.thumbnail.jpg`,
    ]);
  });

  it('asks before the hardware back button discards a change', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openEdit();
    await enterText('Name', 'Cardigan');

    await act(async () => addBackListener.mock.calls.findLast(([, listener]) => listener()));
    await flushUpdates();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('changes the currency of a price', async () => {
    await openEdit({ priceMinor: 4200000, priceCurrency: 'USD' }, 'priceAndDates');

    await pressControl('Currency: USD');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'KRW');
    await pressControl('Done');
    await pressControl('Save');

    expect(listSavedExhibits(services)).toMatchObject([
      { priceMinor: 42000, priceCurrency: 'KRW' },
    ]);
  });

  it('accepts a saved let-go date that is still tomorrow in this time zone', async () => {
    await openEdit({ letGoAt: '2026-06-16' });

    await enterText('Name', 'Cardigan');
    await pressControl('Save');

    expect(listSavedExhibits(services)).toMatchObject([{ name: 'Cardigan' }]);
  });

  it('says so when the exhibit was deleted meanwhile', async () => {
    const { exhibitId } = await openEdit();
    await takePhoto(services);
    deleteExhibits(services.database, [exhibitId], buildEditContext());

    await pressControl('Save');

    expect(screen.getByText('This exhibit is no longer here')).toBeOnTheScreen();
    expect(services.fileStore.bytesByUri.size).toBe(0);
  });

  it('returns to the edit after a shared photo is saved', async () => {
    await openEdit();
    await enterText('Name', 'Cardigan');

    await shareFiles(services, [buildSharedPhoto(services)]);
    await pressControl('Broken', 'radio');
    await pressControl('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cardigan, never once worn');
  });

  it('reopens with the photo taken while the app was killed', async () => {
    const { killApp } = await openEdit();
    await choosePhotoSource('Take a photo');
    killApp();
    services.photoPicker.pendingUris = [addPickedPhoto(services.fileStore)];

    await renderApp(services);
    await flushUpdates();
    await pressControl('Save');

    expect(listSavedExhibits(services)).toMatchObject([{ photoRemoteId: expect.any(String) }]);
  });
});
