import { screen } from '@testing-library/react-native';

import { listYearCounts } from '@/repositories/exhibitRepository';
import { lastExportUriState } from '@/repositories/exportRepository';
import {
  buildErrorResponse,
  connectToApi,
  openAccount,
  storeGoogleSession,
} from '@/test/support/account';
import { enterSearchText, enterText, pressControl } from '@/test/support/controls';
import { addTestExhibit, buildExhibit } from '@/test/support/factories';
import { buildPullResponse, mockApi } from '@/test/support/mockApi';
import { createTestServices, emitDeviceEvent, renderApp } from '@/test/support/renderApp';
import { addPhotoExhibit } from '@/test/support/transfer';

let services;

beforeEach(async () => {
  services = await createTestServices();
  addTestExhibit(services.database);
});

describe('erasing', () => {
  it('signs out with unsynced changes only after a warning', async () => {
    await storeGoogleSession(services);
    await openAccount(services);

    await pressControl('Sign out');
    expect(screen.getByText('Some changes aren’t backed up yet, and will be lost.')).toBeVisible();
    await pressControl('Sign out anyway');

    expect(listYearCounts(services.database)).toEqual([]);
  });

  it('deletes all data after a confirmation', async () => {
    connectToApi(services);
    await openAccount(services);

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(listYearCounts(services.database)).toEqual([]);
  });

  it('clears the search, which would hide a restored museum', async () => {
    connectToApi(services);
    const { navigateTo } = await renderApp(services);
    await pressControl('Search');
    await enterSearchText('wool');
    await navigateTo('Tabs', { screen: 'Account' });

    await pressControl('Delete all data');
    await pressControl('Delete everything');
    const data = buildPullResponse({
      exhibits: [buildExhibit({ title: 'Lamp', name: 'Lamp', deletedAt: null })],
    });
    mockApi({ 'GET /sync': { status: 200, data } });
    await emitDeviceEvent(services.appLifecycle.enterForeground);
    await navigateTo('Tabs', { screen: 'Gallery' });

    expect(screen.getByText(/^Lamp/)).toBeOnTheScreen();
  });

  it('dismisses a delivered notification, which names an exhibit', async () => {
    await openAccount(services);
    await emitDeviceEvent(() => services.clock.advanceDays(30));
    expect(services.notifier.delivered).toHaveLength(1);

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(services.notifier.delivered).toEqual([]);
  });

  it('deletes nothing while the backup is out of reach', async () => {
    await storeGoogleSession(services);
    await openAccount(services);

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(screen.getByText('This needs a connection. Nothing has changed.')).toBeVisible();
    expect(listYearCounts(services.database)).toEqual([{ year: 2026, exhibitCount: 1 }]);
  });
});

describe('a deletion on another device', () => {
  let navigateTo;

  beforeEach(async () => {
    await storeGoogleSession(services);
    ({ navigateTo } = await renderApp(services));
  });

  function receiveDeletion() {
    const response = buildErrorResponse(410, 'account_deleted');
    return emitDeviceEvent(() =>
      connectToApi(services, {
        'GET /sync': response,
        'POST /sync': response,
        'POST /auth/anonymous': buildErrorResponse(503, 'service_unavailable'),
      }),
    );
  }

  it('says why the museum is empty', async () => {
    await receiveDeletion();

    expect(screen.getByRole('heading', { name: 'Your museum was deleted' })).toBeVisible();
  });

  it('hides the Undo of the last save', async () => {
    await pressControl('Capture');
    await enterText('Name', 'Lamp');
    await pressControl('Broken', 'radio');
    await pressControl('Save');
    const undoLabel = screen.getByText('Undo');

    await receiveDeletion();

    expect(undoLabel).not.toBeOnTheScreen();
  });

  it('stops offering the archive that it deleted', async () => {
    await navigateTo('ExportMuseum');
    await pressControl('Create the file');
    const shareLabel = screen.getByText('Save or share');

    await receiveDeletion();

    expect(shareLabel).not.toBeOnTheScreen();
  });

  it('cancels a running export', async () => {
    await addPhotoExhibit(services);
    let resolveRead;
    services.fileStore.readBytes = () => new Promise((resolve) => (resolveRead = resolve));
    await navigateTo('ExportMuseum');
    await pressControl('Create the file');

    await receiveDeletion();
    await emitDeviceEvent(() => resolveRead(new Uint8Array(1)));

    expect(lastExportUriState.read(services.database)).toBeNull();
  });
});
