import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import pg from 'pg';

import { queryDatabase } from '@/test/support/server';

import { interceptRequests, restoreRequests } from './support/interceptors';
import { setUpTestServer } from './support/setUpTestServer';
import { createBackedUpDevice, createLinkedDevices, syncInOrder } from './support/testDevice';
import { waitUntil } from './support/waitUntil';

const server = setUpTestServer();

it('loses and duplicates nothing when the server is killed during a push', async () => {
  const device = await createBackedUpDevice(server, 'Lamp');
  device.addExhibit({ name: 'Mug' });
  // The push writes the exhibit, then waits for this lock to write the review.
  const lockClient = new pg.Client(server.databaseUrl);
  await lockClient.connect();
  await lockClient.query('BEGIN; LOCK TABLE reviews IN SHARE MODE');
  const syncing = device.sync();
  const blockedQuery = "SELECT FROM pg_locks WHERE relation = 'reviews'::regclass AND NOT granted";
  await waitUntil(async () => (await lockClient.query(blockedQuery)).rowCount);

  await server.kill();
  await lockClient.end();
  await syncing;
  await server.restart();
  await device.sync();

  expect(await device.listServerLabels()).toEqual(['1 Lamp', '2 Mug']);
});

it('sends again what a restore from an older backup has lost', async () => {
  const { databaseName } = server;
  const { first, second } = await createLinkedDevices(server);
  const lamp = first.addExhibit({ name: 'Lamp' });
  const mug = first.addExhibit({ name: 'Mug' });
  await syncInOrder(first, second);
  await server.kill();
  await queryDatabase('postgres', `CREATE DATABASE ${databaseName}_old TEMPLATE ${databaseName}`);
  await server.restart();
  first.editExhibit(lamp.id, { name: 'Desk lamp' });
  first.deleteExhibit(mug.id);
  const photoId = await first.storePhoto();
  first.addExhibit({ name: 'Book', photoRemoteId: photoId });
  await first.sync();

  await server.kill();
  await queryDatabase('postgres', `DROP DATABASE ${databaseName} WITH (FORCE)`);
  await queryDatabase('postgres', `ALTER DATABASE ${databaseName}_old RENAME TO ${databaseName}`);
  await server.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');
  await server.restart();
  await syncInOrder(second, first, second);

  expect(second.listLabels()).toEqual(['1 Desk lamp', '3 Book']);
  expect(second.fileStore.listMediaFileNames()).toEqual([`${photoId}.thumbnail.jpg`]);
});

it('syncs when requests alternate between two server instances', async () => {
  const { first, second } = await createLinkedDevices(server);
  second.clock.advanceDays(1);
  first.addExhibit({ name: 'Lamp', photoRemoteId: await first.storePhoto() });
  second.addExhibit({ name: 'Mug' });
  const secondInstance = await server.startInstance();
  const instanceUrls = [server.url, secondInstance.url];
  let requestCount = 0;
  interceptRequests(/./, ({ send }) => {
    requestCount += 1;
    return send({ baseURL: instanceUrls[requestCount % instanceUrls.length] });
  });
  try {
    await Promise.all([first.sync(), second.sync()]);
    await second.sync();

    expect(second.listLabels()).toEqual(['1 Lamp', '2 Mug']);
    expect(second.fileStore.listMediaFileNames()).toHaveLength(1);
  } finally {
    await secondInstance.kill();
  }
});

describe.each([
  [200, 'text/html', '<h1>Welcome to the hotel</h1>'],
  [200, 'application/json', '{"captive":true}'],
  [200, 'application/json', '{"truncated'],
  [401, 'text/html', '<h1>Log in</h1>'],
  [410, 'application/json', '{"code":"gone"}'],
  [413, 'text/plain', 'Request too large'],
])('a captive portal that answers %i with %s %s', (status, contentType, body) => {
  const portal = createServer((request, response) => {
    request.resume();
    response.writeHead(status, { 'content-type': contentType, connection: 'close' }).end(body);
  });
  beforeAll(() => once(portal.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => void portal.close());

  function redirectToPortal(routePattern: RegExp) {
    const baseURL = `http://127.0.0.1:${(portal.address() as AddressInfo).port}`;
    interceptRequests(routePattern, ({ send }) => send({ baseURL }));
  }

  it.each(['GET /sync', 'POST /sync', 'POST /media', 'GET /media'])(
    'causes a retry of %s',
    async (route) => {
      const { first, second } = await createLinkedDevices(server);
      const photoId = await first.storePhoto();
      first.addExhibit({ photoRemoteId: photoId });
      redirectToPortal(new RegExp(route));
      await syncInOrder(first, second);
      const fileNamesBehindPortal = second.fileStore.listMediaFileNames();

      restoreRequests();
      await syncInOrder(first, second);

      expect(fileNamesBehindPortal).toEqual([]);
      expect(second.fileStore.listMediaFileNames()).toEqual([`${photoId}.thumbnail.jpg`]);
    },
  );

  it('does not count as a completed Delete all data', async () => {
    const device = await createBackedUpDevice(server, 'Lamp');
    redirectToPortal(/./);

    const result = await device.completeAction(device.engine.deleteAllData());

    expect(result).toEqual({ status: 'failed', reason: 'unreachable' });
    expect(device.listLabels()).toEqual(['1 Lamp']);
  });
});
