import { act, fireEvent, screen } from '@testing-library/react-native';

import { listYearCounts } from '@/repositories/exhibitRepository';
import { lastExportUriState } from '@/repositories/exportRepository';
import { accountState } from '@/repositories/syncStateRepository';
import { enterSearchText, enterText, pressControl } from '@/test/support/controls';

import { addTestExhibit, buildExhibit } from '../support/factories';
import { buildPullResponse, mockApi } from '../support/mockApi';
import { createTestServices, emitDeviceEvent, renderApp } from '../support/renderApp';
import { addPhotoExhibit } from '../support/transfer';

const GOOGLE_ACCOUNT = { ownerId: 'owner', linkedProviders: ['google'], hasRecoveryCode: false };
const GOOGLE_PULL = { status: 200, data: buildPullResponse(GOOGLE_ACCOUNT) };
const RECOVERY_CODE = 'ABCD-EFGH-JKMN-PQRS-TVWX-YZ23';

let services;
let exhibit;
let signInWithGoogle;

beforeEach(async () => {
  signInWithGoogle = jest.fn(async () => ({ identityToken: 'identity-token' }));
  services = {
    ...(await createTestServices()),
    identityProviders: [{ name: 'google', signIn: signInWithGoogle }],
  };
  exhibit = addTestExhibit(services.database);
});

function buildErrorResponse(status, code) {
  return { status, data: { code, message: code } };
}

function buildLinkResponse(overrides = {}) {
  const data = { ...GOOGLE_ACCOUNT, token: 'token', isMerged: false, isRecoveryCodeRevoked: false };
  return { status: 200, data: { ...data, ...overrides } };
}

function connectToApi(routes = {}) {
  mockApi(routes);
  services.network.setOnline(true);
}

async function storeGoogleSession() {
  accountState.write(services.database, { ...GOOGLE_ACCOUNT, isSignInNeeded: false });
  await services.tokenStore.writeToken('token');
}

function storeEndedSession() {
  accountState.write(services.database, { ...GOOGLE_ACCOUNT, isSignInNeeded: true });
}

async function openAccount() {
  const { navigateTo } = await renderApp(services);
  await navigateTo('Tabs', { screen: 'Account' });
}

describe('sync status', () => {
  it('counts the changes and photos that wait while offline', async () => {
    await addPhotoExhibit(services);
    await openAccount();

    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(screen.getByText('2 changes waiting · 1 photo waiting')).toBeVisible();
  });

  it('says how long ago the museum was backed up', async () => {
    connectToApi();
    await openAccount();

    await act(async () => services.clock.setNow('2026-06-15T12:02:00Z'));

    expect(screen.getByText('Your museum is backed up')).toBeVisible();
    expect(screen.getByText('1 exhibit · synced 2 minutes ago')).toBeVisible();
  });

  it('recovers from an unreachable server with Sync now', async () => {
    connectToApi({ 'GET /sync': buildErrorResponse(503, 'service_unavailable') });
    await openAccount();
    expect(screen.getByText('The backup is out of reach')).toBeVisible();

    mockApi();
    await pressControl('Sync now');

    expect(screen.getByText('Your museum is backed up')).toBeVisible();
  });

  it('names a record that the server refused', async () => {
    const rejectedRecords = [
      { type: 'exhibit', id: exhibit.id, code: 'quota_exceeded', message: '' },
    ];
    connectToApi({ 'POST /sync': { status: 200, data: { rejectedRecords, missingMediaIds: [] } } });
    await openAccount();

    expect(screen.getByText('Wool sweater, never once worn')).toBeVisible();
    expect(screen.getByText('Your backup is full.')).toBeVisible();
  });
});

describe('sign-in', () => {
  it('shows the linked provider', async () => {
    connectToApi();
    await openAccount();

    mockApi({ 'POST /auth/link': buildLinkResponse(), 'GET /sync': GOOGLE_PULL });
    await pressControl('Sign in with Google');

    expect(screen.getByText('Google')).toBeVisible();
  });

  it('leaves a status line when it is refused', async () => {
    connectToApi({ 'POST /auth/link': buildErrorResponse(403, 'invalid_identity') });
    await openAccount();

    await pressControl('Sign in with Google');

    expect(screen.getByText('That sign-in wasn’t accepted. Nothing has changed.')).toBeVisible();
  });

  it('says nothing when the user cancels', async () => {
    signInWithGoogle.mockResolvedValue(null);
    connectToApi();
    await openAccount();

    await pressControl('Sign in with Google');

    expect(screen.queryByText(/Nothing has changed|try again/)).toBeNull();
  });

  it('says when a merge revoked the recovery code', async () => {
    connectToApi({
      'POST /auth/link': buildLinkResponse({ isMerged: true, isRecoveryCodeRevoked: true }),
    });
    await openAccount();

    await pressControl('Sign in with Google');

    expect(screen.getByText(/Your earlier recovery code no longer works/)).toBeVisible();
  });

  it('asks before adding the exhibits to a different account', async () => {
    storeEndedSession();
    connectToApi({ 'POST /auth/link': buildLinkResponse({ ownerId: 'other-owner' }) });
    await openAccount();

    await pressControl('Sign in with Google');

    expect(screen.getByRole('heading', { name: 'This is another account' })).toBeVisible();
  });

  it('starts a new backup when the user can no longer sign in', async () => {
    storeEndedSession();
    connectToApi();
    await openAccount();

    await pressControl('Start a new backup');
    await pressControl('Start backup');

    expect(screen.getByText('Your museum is backed up')).toBeVisible();
  });
});

describe('recovery code', () => {
  it('saves a new code through the share sheet', async () => {
    connectToApi({
      'POST /auth/recovery-code': { status: 201, data: { recoveryCode: RECOVERY_CODE } },
    });
    await openAccount();

    await pressControl(/^Recovery code/);
    await pressControl('Create a code');
    await pressControl('Save the code');

    expect(services.shareSheet.sharedTexts).toEqual([`Vitrine recovery code: ${RECOVERY_CODE}`]);
  });

  it.each([
    [' ', 'Enter your recovery code'],
    [RECOVERY_CODE, 'That code doesn’t match a museum. Check it and try again.'],
  ])('refuses the code %p with a message', async (code, expected) => {
    connectToApi({ 'POST /auth/link': buildErrorResponse(403, 'invalid_identity') });
    await openAccount();

    await pressControl('Use a recovery code');
    fireEvent.changeText(screen.getByLabelText('Recovery code'), code);
    await pressControl('Restore with code');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('erasing', () => {
  it('signs out with unsynced changes only after a warning', async () => {
    await storeGoogleSession();
    await openAccount();

    await pressControl('Sign out');
    expect(screen.getByText('Some changes aren’t backed up yet, and will be lost.')).toBeVisible();
    await pressControl('Sign out anyway');

    expect(listYearCounts(services.database)).toEqual([]);
  });

  it('deletes all data after a confirmation', async () => {
    connectToApi();
    await openAccount();

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(listYearCounts(services.database)).toEqual([]);
  });

  it('clears the search, which would hide a restored museum', async () => {
    connectToApi();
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
    await openAccount();
    await emitDeviceEvent(() => services.clock.advanceDays(30));
    expect(services.notifier.delivered).toHaveLength(1);

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(services.notifier.delivered).toEqual([]);
  });

  it('deletes nothing while the backup is out of reach', async () => {
    await storeGoogleSession();
    await openAccount();

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(screen.getByText('This needs a connection. Nothing has changed.')).toBeVisible();
    expect(listYearCounts(services.database)).toEqual([{ year: 2026, exhibitCount: 1 }]);
  });
});

describe('a deletion on another device', () => {
  let navigateTo;

  beforeEach(async () => {
    await storeGoogleSession();
    ({ navigateTo } = await renderApp(services));
  });

  function receiveDeletion() {
    const response = buildErrorResponse(410, 'account_deleted');
    return emitDeviceEvent(() =>
      connectToApi({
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

it('changes the display currency', async () => {
  await openAccount();

  await pressControl(/^Display currency/);
  fireEvent(screen.getByLabelText('Currency'), 'valueChange', 'KRW');
  await pressControl('Done');

  expect(screen.getByText('KRW ₩')).toBeVisible();
});
