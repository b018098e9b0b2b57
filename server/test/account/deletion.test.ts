import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { pushChanges } from '../../src/modules/sync/pushService.js';
import { createClient, formatError } from '../support/client.js';
import { buildReview, buildSettings } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createAndDeleteMuseum() {
  const subject = randomUUID();
  const [client, otherDevice] = [await createClient(server), await createClient(server)];
  await client.signIn('google', subject);
  await otherDevice.signIn('google', subject);
  const exhibit = await client.addExhibitWithPhoto();
  await client.push({ reviews: [buildReview({ id: exhibit.id })], settings: buildSettings() });
  const recoveryCode = await client.createRecoveryCode();
  await client.deleteAllData();
  return { ownerId: client.ownerId, otherDevice, subject, exhibit, recoveryCode };
}

it('leaves no row that names the owner', async () => {
  const { ownerId } = await createAndDeleteMuseum();

  const tables = ['sessions', 'identities', 'exhibits', 'reviews', 'settings', 'media'];
  const queries = tables.map((table) => `SELECT '${table}' FROM ${table} WHERE owner_id = $1`);
  const sql = [`SELECT 'owners' FROM owners WHERE id = $1`, ...queries].join(' UNION ');
  expect((await server.pool.query(sql, [ownerId])).rows).toEqual([]);
});

it('removes the media files', async () => {
  const { ownerId } = await createAndDeleteMuseum();

  await server.runJobs();

  expect(server.listMediaFiles(ownerId)).toEqual([]);
});

it('answers 410 to a push from a device that was offline', async () => {
  const { otherDevice, exhibit } = await createAndDeleteMuseum();

  const body = { exhibits: [exhibit] };
  const response = await otherDevice.request({ method: 'POST', url: '/sync', body });

  expect(formatError(response)).toBe('410 account_deleted');
});

it('asks a push that was authenticated before the deletion to retry', async () => {
  const { ownerId, exhibit } = await createAndDeleteMuseum();

  const batch = { exhibits: [exhibit], reviews: [], settings: null };

  await expect(pushChanges(server.dependencies, ownerId, batch)).rejects.toMatchObject({
    code: 'service_unavailable',
    retryAfterSeconds: 1,
  });
});

it('invalidates the recovery code', async () => {
  const { recoveryCode } = await createAndDeleteMuseum();
  const client = await createClient(server);

  expect(formatError(await client.redeemRecoveryCode(recoveryCode))).toBe('403 invalid_identity');
});

it('lets the same identity start an empty museum', async () => {
  const { subject } = await createAndDeleteMuseum();
  const client = await createClient(server);

  await client.signIn('google', subject);

  expect(await client.pull()).toMatchObject({ exhibits: [], linkedProviders: ['google'] });
});

it('logs the owner id for the operator', async () => {
  const { ownerId } = await createAndDeleteMuseum();

  expect(server.logLines.join('')).toContain(`"ownerId":"${ownerId}","msg":"Account deleted"`);
});
