import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { Linking, TextInput } from 'react-native';

import { doubleTapButton, enterText, pressControl, setSwitch } from '@/test/support/controls';

import { fillForm, listSavedExhibits, openCapture, takePhoto } from '../support/exhibitForm';
import { addTestExhibit } from '../support/factories';
import { addPickedPhoto } from '../support/photos';
import { createTestServices, flushUpdates, renderApp } from '../support/renderApp';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

describe('saving', () => {
  it('acceptance check 1: a name and a reason become card No. 001 offline', async () => {
    await renderApp(services);
    expect(screen.getByText('Your museum is empty')).toBeOnTheScreen();

    await pressControl('Capture');
    await fillForm('Wool sweater');
    await pressControl('Save');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(screen.getByText('No. 001')).toBeOnTheScreen();
    expect(screen.getByText('Wool sweater, never once worn')).toBeOnTheScreen();
    expect(listSavedExhibits(services)).toMatchObject([{ category: 'clothing' }]);
  });

  it('acceptance check 2: a form with neither photo nor name is blocked', async () => {
    await openCapture(services);

    await pressControl('Broken', 'radio');
    await pressControl('Save');

    expect(screen.getByRole('alert', { name: 'Add a photo or a name' })).toBeOnTheScreen();
    expect(services.haptics.playFeedback).toHaveBeenLastCalledWith('warning');
    expect(listSavedExhibits(services)).toEqual([]);
  });

  it('acceptance check 3: Keep adding counts three saves, Nos. 001 to 003', async () => {
    await openCapture(services);
    await setSwitch('Keep adding', true);

    for (const name of ['Mug', 'Lamp', 'Scarf']) {
      await fillForm(name);
      await pressControl('Save');
    }
    expect(screen.getByText('3 added')).toBeOnTheScreen();
    await pressControl('Close');

    expect(screen.getAllByText(/^No\. 00[123]$/)).toHaveLength(3);
  });

  it('hides the Undo of a save when another screen opens', async () => {
    await openCapture(services);
    await fillForm('Mug');
    await pressControl('Save');
    const undoLabel = screen.getByText('Undo');

    await pressControl(/Mug/);

    expect(undoLabel).not.toBeOnTheScreen();
  });

  it('shows no error on the next form after a double tap under Keep adding', async () => {
    await openCapture(services);
    await setSwitch('Keep adding', true);
    await fillForm('Mug');

    await doubleTapButton('Save');

    expect(screen.queryByText('Add a photo or a name')).toBeNull();
  });

  it('starts the next name in a new, focused input under Keep adding', async () => {
    await openCapture(services);
    await setSwitch('Keep adding', true);
    await fillForm('セーター');
    const composedInput = screen.getByLabelText('Name');
    expect(composedInput).toHaveProp('defaultValue', '');

    await pressControl('Save');

    const nextInput = screen.getByLabelText('Name');
    expect(nextInput === composedInput).toBe(false);
    expect(nextInput.props).toMatchObject({ defaultValue: '', autoFocus: true });
  });

  it('saves once for a double tap', async () => {
    await openCapture(services);
    await fillForm('Mug');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(listSavedExhibits(services)).toHaveLength(1);
  });

  it('saves the optional fields', async () => {
    await openCapture(services);
    await fillForm('Mug', 'Other');
    await enterText('Note', 'a gift');
    await pressControl('Category: Kitchen');
    await pressControl('Decor', 'radio');
    await pressControl(/Price and dates/);
    await enterText('Price', '1,200.5');
    expect(screen.getByText('Once paid $1,200.50')).toBeOnTheScreen();
    await pressControl(/^Bought/);
    await pressControl('5 years ago');
    await pressControl(/Note and details/);
    await pressControl('Donated', 'radio');
    await pressControl('Save');

    expect(listSavedExhibits(services)).toMatchObject([
      {
        title: 'Mug, a gift',
        category: 'decor',
        priceMinor: 120050,
        boughtAt: '2021-06-15',
        disposalMethod: 'donated',
      },
    ]);
  });

  it('lands in the Gallery on the year of a back-dated exhibit', async () => {
    await openCapture(services);
    await fillForm('Mug');
    await pressControl(/Price and dates/);
    await pressControl(/^Let go/);
    fireEvent.changeText(screen.getByTestId('date-input'), '2024-03-09');
    await pressControl('Done');
    await pressControl('Save');

    expect(screen.getByRole('tab', { name: '2024' })).toBeSelected();
  });

  it('reveals and focuses an invalid field of a collapsed section', async () => {
    await openCapture(services);
    await fillForm('Mug');
    await pressControl(/Price and dates/);
    await enterText('Price', '-5');
    await pressControl(/Price and dates/);

    await pressControl('Save');

    const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
    expect(screen.getByRole('alert', { name: 'Enter a price of 0 or more' })).toBeOnTheScreen();
    expect(focusedInput.props.defaultValue).toBe('-5');
  });

  it('keeps the form and says why when the database refuses every write', async () => {
    await openCapture(services);
    services.database.run(sql`PRAGMA query_only = ON`);
    await fillForm('Mug');

    await pressControl('Save');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Mug, never once used')).toBeOnTheScreen();
  });

  it('re-renders no Gallery card while the user types', async () => {
    addTestExhibit(services.database, { photoRemoteId: 'photo' });
    // A card resolves the URI of its thumbnail on every render.
    const getMediaUri = jest.spyOn(services.fileStore, 'getMediaUri');
    await openCapture(services);
    expect(getMediaUri).toHaveBeenCalledWith('photo.thumbnail.jpg');
    getMediaUri.mockClear();

    await fillForm('Mug');

    expect(getMediaUri).not.toHaveBeenCalled();
  });
});

describe('the link of the widget', () => {
  beforeEach(async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('vitrine://capture');
    await renderApp(services);
    await flushUpdates();
  });

  it('opens a form that keeps its first input', async () => {
    await fillForm('Mug');

    expect(screen.getByText('Mug, never once used')).toBeOnTheScreen();
  });

  it('opens a form that closes to the Gallery', async () => {
    await pressControl('Close');

    expect(screen.getByText('Your museum is empty')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('asks before closing a filled form, and then deletes its photo', async () => {
    await openCapture(services);
    await takePhoto(services);

    await pressControl('Close');
    await pressControl('Discard');
    await flushUpdates();

    expect(screen.getByText('Your museum is empty')).toBeOnTheScreen();
    expect(services.fileStore.bytesByUri.size).toBe(0);
  });

  it('reopens a killed draft with the pending photo, and dates it on the day of saving', async () => {
    const { killApp } = await openCapture(services);
    await fillForm('Mug');
    killApp();
    services.photoPicker.pendingUris = [addPickedPhoto(services.fileStore)];
    services.clock.advanceDays(2);

    await renderApp(services);
    await pressControl('Save');

    expect(listSavedExhibits(services)).toMatchObject([
      { name: 'Mug', letGoAt: '2026-06-17', photoRemoteId: expect.any(String) },
    ]);
  });
});
