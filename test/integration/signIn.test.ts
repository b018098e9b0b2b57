import { randomUUID } from 'node:crypto';

import { dropRequest, dropResponse, interceptRequests } from './support/interceptors';
import { setUpTestServer } from './support/setUpTestServer';
import {
  createBackedUpDevice,
  createLinkedDevices,
  createTestDevice,
  type TestDevice,
} from './support/testDevice';

const server = setUpTestServer();

async function createRecoveryCode({ completeAction, engine }: TestDevice) {
  const result = await completeAction(engine.createRecoveryCode());
  if (result.status !== 'created') throw new Error(`createRecoveryCode failed: ${result.reason}`);
  return result.recoveryCode;
}

function restoreMuseum({ completeAction, engine }: TestDevice, recoveryCode: string) {
  return completeAction(engine.restoreWithRecoveryCode(recoveryCode));
}

describe('signing in', () => {
  it('links Apple and Google to one museum', async () => {
    const device = await createTestDevice(server);

    await device.signIn(randomUUID(), 'apple');
    await device.signIn(randomUUID(), 'google');

    expect(device.engine.getStatus().linkedProviders).toEqual(['apple', 'google']);
  });

  it("merges a second device's anonymous exhibits into the account", async () => {
    const subject = randomUUID();
    const first = await createBackedUpDevice(server, 'Lamp');
    const second = await createBackedUpDevice(server, 'Mug');

    await first.signIn(subject);
    await second.signIn(subject);
    await first.sync();

    expect(first.listLabels()).toEqual(['1 Lamp', '2 Mug']);
    expect(second.listLabels()).toEqual(['1 Lamp', '2 Mug']);
  });

  it('reports that a merge revoked the recovery code', async () => {
    const { subject } = await createLinkedDevices(server);
    const device = await createTestDevice(server);
    await createRecoveryCode(device);

    const result = await device.signIn(subject);

    expect(result).toEqual({ status: 'signed_in', isMerged: true, isRecoveryCodeRevoked: true });
  });

  it('refuses to merge two signed-in museums', async () => {
    const { subject } = await createLinkedDevices(server);
    const device = await createTestDevice(server);
    await device.signIn(randomUUID(), 'apple');

    expect(await device.signIn(subject)).toEqual({ status: 'failed', reason: 'conflict' });
  });

  it.each([
    ['the user cancels', async () => null, { status: 'cancelled' }],
    [
      'the provider fails',
      () => Promise.reject(new Error('PLAY_SERVICES_NOT_AVAILABLE')),
      { status: 'failed', reason: 'refused' },
    ],
    [
      'the token is invalid',
      async () => ({ identityToken: 'invalid' }),
      { status: 'failed', reason: 'refused' },
    ],
  ])('keeps the anonymous owner when %s', async (_case, signIn, expectedResult) => {
    const device = await createBackedUpDevice(server, 'Lamp');
    const ownerId = device.getOwnerId();

    const result = await device.completeAction(device.engine.signIn({ name: 'google', signIn }));

    expect(result).toEqual(expectedResult);
    expect(device.getOwnerId()).toBe(ownerId);
  });

  it('reports an unreachable server', async () => {
    const device = await createTestDevice(server);
    interceptRequests(/^POST \/auth\/link/, dropRequest);

    expect(await device.signIn(randomUUID())).toEqual({ status: 'failed', reason: 'unreachable' });
  });

  it('learns of a link whose response was lost from the next pull', async () => {
    const device = await createTestDevice(server);
    interceptRequests(/^POST \/auth\/link/, dropResponse);

    await device.signIn(randomUUID());

    expect(device.engine.getStatus().linkedProviders).toEqual(['google']);
  });
});

describe('a recovery code', () => {
  it('restores an anonymous museum, whatever its case and separators', async () => {
    const recoveryCode = await createRecoveryCode(await createBackedUpDevice(server, 'Lamp'));
    const device = await createTestDevice(server);

    await restoreMuseum(device, recoveryCode.toLowerCase().replaceAll('-', ' '));

    expect(device.listLabels()).toEqual(['1 Lamp']);
    expect(device.engine.getStatus().hasRecoveryCode).toBe(true);
  });

  it('reports a restore before the first page arrives', async () => {
    const recoveryCode = await createRecoveryCode(await createTestDevice(server));
    const device = await createTestDevice(server);
    await device.sync();

    await device.engine.restoreWithRecoveryCode(recoveryCode);
    const { phase } = device.engine.getStatus();
    await device.waitUntilIdle();

    expect(phase).toBe('restoring');
  });

  it('is refused once it has been replaced', async () => {
    const owner = await createTestDevice(server);
    const replacedCode = await createRecoveryCode(owner);
    await createRecoveryCode(owner);

    const result = await restoreMuseum(await createTestDevice(server), replacedCode);

    expect(result).toEqual({ status: 'failed', reason: 'refused' });
  });
});

describe('a 401 for an anonymous museum', () => {
  it('backs up the records and photos under a new owner', async () => {
    const device = await createTestDevice(server);
    device.addExhibit({ photoRemoteId: await device.storePhoto() });
    await device.sync();
    const previousOwnerId = device.getOwnerId();
    await device.revokeSession();

    await device.sync();

    expect(device.getOwnerId()).not.toBe(previousOwnerId);
    expect(server.listMediaFiles(device.getOwnerId())).toHaveLength(2);
  });

  it('does not prevent a sign-in', async () => {
    const device = await createBackedUpDevice(server, 'Lamp');
    await device.revokeSession();

    expect(await device.signIn(randomUUID(), 'apple')).toMatchObject({ status: 'signed_in' });
  });
});

describe('a 401 for a linked museum', () => {
  async function createRevokedDevice() {
    const { first: device, second: otherDevice, subject } = await createLinkedDevices(server);
    await device.revokeSession();
    device.addExhibit({ name: 'Lamp' });
    await device.sync();
    return { device, otherDevice, subject };
  }

  it('keeps the data and asks for sign-in', async () => {
    const { device } = await createRevokedDevice();

    expect(device.listLabels()).toEqual(['1 Lamp']);
    expect(device.engine.getStatus()).toMatchObject({
      phase: 'sign_in_needed',
      linkedProviders: [],
    });
  });

  it('asks for sign-in when the only link is a recovery code', async () => {
    const device = await createTestDevice(server);
    await createRecoveryCode(device);
    await device.revokeSession();

    await device.sync();

    expect(device.engine.getStatus().phase).toBe('sign_in_needed');
  });

  it('sends the waiting changes after a sign-in to the same account', async () => {
    const { device, otherDevice, subject } = await createRevokedDevice();

    await device.signIn(subject);
    await otherDevice.sync();

    expect(otherDevice.listLabels()).toEqual(['1 Lamp']);
  });

  it('adds nothing to another account without confirmation', async () => {
    const { device } = await createRevokedDevice();
    const otherAccount = await createLinkedDevices(server);

    const result = await device.signIn(otherAccount.subject);
    await otherAccount.first.sync();

    expect(result).toEqual({ status: 'confirmation_needed' });
    expect(otherAccount.first.listLabels()).toEqual([]);
  });

  it('adds its exhibits to another account after confirmation', async () => {
    const { device } = await createRevokedDevice();
    const otherAccount = await createLinkedDevices(server);
    await device.signIn(otherAccount.subject);

    await device.completeAction(device.engine.confirmAccountSwitch());
    await otherAccount.first.sync();

    expect(otherAccount.first.listLabels()).toEqual(['1 Lamp']);
  });

  it('can sign in to its own account after declining another', async () => {
    const { device, subject } = await createRevokedDevice();
    await device.signIn(randomUUID());

    expect(await device.signIn(subject)).toMatchObject({ status: 'signed_in' });
  });

  it('can start a new backup from its own data', async () => {
    const { device, otherDevice } = await createRevokedDevice();

    await device.completeAction(device.engine.startNewBackup());

    expect(device.getOwnerId()).not.toBe(otherDevice.getOwnerId());
    expect(await device.listServerLabels()).toEqual(['1 Lamp']);
  });
});
