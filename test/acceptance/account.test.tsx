import { act, fireEvent, screen } from '@testing-library/react-native';

import { accountState } from '@/repositories/syncStateRepository';
import {
  buildErrorResponse,
  connectToApi,
  GOOGLE_ACCOUNT,
  openAccount,
} from '@/test/support/account';
import { pressControl } from '@/test/support/controls';

import { addTestExhibit } from '../support/factories';
import { buildPullResponse, mockApi } from '../support/mockApi';
import { createTestServices } from '../support/renderApp';
import { addPhotoExhibit } from '../support/transfer';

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

function buildLinkResponse(overrides = {}) {
  const data = { ...GOOGLE_ACCOUNT, token: 'token', isMerged: false, isRecoveryCodeRevoked: false };
  return { status: 200, data: { ...data, ...overrides } };
}

function storeEndedSession() {
  accountState.write(services.database, { ...GOOGLE_ACCOUNT, isSignInNeeded: true });
}

describe('sync status', () => {
  it('counts the changes and photos that wait while offline', async () => {
    await addPhotoExhibit(services);
    await openAccount(services);

    expect(screen.getByText('You’re offline')).toBeVisible();
    expect(screen.getByText('2 changes waiting · 1 photo waiting')).toBeVisible();
  });

  it('says how long ago the museum was backed up', async () => {
    connectToApi(services);
    await openAccount(services);

    await act(async () => services.clock.setNow('2026-06-15T12:02:00Z'));

    expect(screen.getByText('Your museum is backed up')).toBeVisible();
    expect(screen.getByText('1 exhibit · synced 2 minutes ago')).toBeVisible();
  });

  it('recovers from an unreachable server with Sync now', async () => {
    connectToApi(services, { 'GET /sync': buildErrorResponse(503, 'service_unavailable') });
    await openAccount(services);
    expect(screen.getByText('The backup is out of reach')).toBeVisible();

    mockApi();
    await pressControl('Sync now');

    expect(screen.getByText('Your museum is backed up')).toBeVisible();
  });

  it('names a record that the server refused', async () => {
    const rejectedRecords = [
      { type: 'exhibit', id: exhibit.id, code: 'quota_exceeded', message: '' },
    ];
    connectToApi(services, {
      'POST /sync': { status: 200, data: { rejectedRecords, missingMediaIds: [] } },
    });
    await openAccount(services);

    expect(screen.getByText('Wool sweater, never once worn')).toBeVisible();
    expect(screen.getByText('Your backup is full.')).toBeVisible();
  });
});

describe('sign-in', () => {
  it('shows the linked provider', async () => {
    connectToApi(services);
    await openAccount(services);

    mockApi({ 'POST /auth/link': buildLinkResponse(), 'GET /sync': GOOGLE_PULL });
    await pressControl('Sign in with Google');

    expect(screen.getByText('Google')).toBeVisible();
  });

  it('leaves a status line when it is refused', async () => {
    connectToApi(services, { 'POST /auth/link': buildErrorResponse(403, 'invalid_identity') });
    await openAccount(services);

    await pressControl('Sign in with Google');

    expect(screen.getByText('That sign-in wasn’t accepted. Nothing has changed.')).toBeVisible();
  });

  it('says nothing when the user cancels', async () => {
    signInWithGoogle.mockResolvedValue(null);
    connectToApi(services);
    await openAccount(services);

    await pressControl('Sign in with Google');

    expect(screen.queryByText(/Nothing has changed|try again/)).toBeNull();
  });

  it('says when a merge revoked the recovery code', async () => {
    connectToApi(services, {
      'POST /auth/link': buildLinkResponse({ isMerged: true, isRecoveryCodeRevoked: true }),
    });
    await openAccount(services);

    await pressControl('Sign in with Google');

    expect(screen.getByText(/Your earlier recovery code no longer works/)).toBeVisible();
  });

  it('asks before adding the exhibits to a different account', async () => {
    storeEndedSession();
    connectToApi(services, { 'POST /auth/link': buildLinkResponse({ ownerId: 'other-owner' }) });
    await openAccount(services);

    await pressControl('Sign in with Google');

    expect(screen.getByRole('heading', { name: 'This is another account' })).toBeVisible();
  });

  it('starts a new backup when the user can no longer sign in', async () => {
    storeEndedSession();
    connectToApi(services);
    await openAccount(services);

    await pressControl('Start a new backup');
    await pressControl('Start backup');

    expect(screen.getByText('Your museum is backed up')).toBeVisible();
  });
});

describe('recovery code', () => {
  it('saves a new code through the share sheet', async () => {
    connectToApi(services, {
      'POST /auth/recovery-code': { status: 201, data: { recoveryCode: RECOVERY_CODE } },
    });
    await openAccount(services);

    await pressControl(/^Recovery code/);
    await pressControl('Create a code');
    await pressControl('Save the code');

    expect(services.shareSheet.sharedTexts).toEqual([`Vitrine recovery code: ${RECOVERY_CODE}`]);
  });

  it.each([
    [' ', 'Enter your recovery code'],
    [RECOVERY_CODE, 'That code doesn’t match a museum. Check it and try again.'],
  ])('refuses the code %p with a message', async (code, expected) => {
    connectToApi(services, { 'POST /auth/link': buildErrorResponse(403, 'invalid_identity') });
    await openAccount(services);

    await pressControl('Use a recovery code');
    fireEvent.changeText(screen.getByLabelText('Recovery code'), code);
    await pressControl('Restore with code');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

it('changes the display currency', async () => {
  await openAccount(services);

  await pressControl(/^Display currency/);
  fireEvent(screen.getByLabelText('Currency'), 'valueChange', 'KRW');
  await pressControl('Done');

  expect(screen.getByText('KRW ₩')).toBeVisible();
});
