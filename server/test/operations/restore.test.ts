import { expect, it } from 'vitest';

import { createClient, formatError } from '../support/client.js';
import { buildExhibit, buildTombstone } from '../support/factories.js';
import { runCommand } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';

const TABLES = ['sync_epoch', 'owners', 'sessions', 'exhibits', 'media'];

const server = setUpTestServer();
const environment = { DATABASE_URL: server.databaseUrl };

async function createBackup() {
  const copies = TABLES.map((table) => `CREATE TABLE backup.${table} AS TABLE ${table};`);
  await server.pool.query(`CREATE SCHEMA backup; ${copies.join('')}`);
}

/** Follows the restore procedure in docs/deployment.md. */
async function restoreBackup() {
  const copies = TABLES.map((table) => `INSERT INTO ${table} TABLE backup.${table};`);
  await server.pool.query(
    `TRUNCATE ${TABLES.join()} CASCADE; ${copies.join('')} DROP SCHEMA backup CASCADE`,
  );
  await runCommand(['src/commands/rotateEpoch.ts'], environment);
}

it('invalidates a cursor from before the restore, even once its version exists again', async () => {
  const client = await createClient(server);
  await createBackup();
  await client.push({ exhibits: [buildExhibit()] });
  const { cursor } = await client.pull();
  await restoreBackup();
  const exhibits = [buildExhibit()];

  await client.push({ exhibits });

  expect(await client.pull(cursor)).toMatchObject({ requiresFullSync: true, exhibits });
});

it("recovers the changes made since the backup from a device's full push", async () => {
  const client = await createClient(server);
  const tombstone = buildTombstone(await client.addExhibitWithPhoto());
  await createBackup();
  await client.push({ exhibits: [tombstone] });
  const { photoRemoteId } = await client.addExhibitWithPhoto();
  const { exhibits } = await client.pull();
  await restoreBackup();

  const { missingMediaIds } = await client.push({ exhibits });

  expect((await client.pull()).exhibits).toEqual(exhibits);
  expect(missingMediaIds).toEqual([photoRemoteId]);
});

it('lets the operator repeat an account deletion that the restore undid', async () => {
  const client = await createClient(server);
  await createBackup();
  await client.deleteAllData();
  await restoreBackup();

  await runCommand(['src/commands/deleteAccounts.ts', client.ownerId], environment);

  expect(formatError(await client.request({ url: '/sync' }))).toBe('410 account_deleted');
});
