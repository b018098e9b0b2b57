import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import type { MediaStore } from '../../src/modules/media/mediaStore.js';
import { createClient, formatError } from '../support/client.js';
import { buildExhibit, buildTombstone, editExhibit } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const photoRemoteId = randomUUID();
const exhibit = buildExhibit({ photoRemoteId });

/** Creates a client that has pushed `exhibit`, on a server that runs `afterWrite` per file. */
async function createClientWithExhibit(afterWrite?: () => Promise<unknown>) {
  const diskStore = server.dependencies.mediaStore;
  const mediaStore: MediaStore = {
    ...diskStore,
    async writeFile(key, content) {
      await diskStore.writeFile(key, content);
      await afterWrite?.();
    },
  };
  const client = await createClient(await server.buildInstance({ mediaStore }));
  await client.push({ exhibits: [exhibit] });
  return client;
}

async function countFilesAfterJobs(ownerId: string) {
  await server.runJobs();
  return server.listMediaFiles(ownerId).length;
}

function makeDelayedJobsDue() {
  return server.pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
  );
}

it.each([
  ['the exhibit is deleted', buildTombstone(exhibit)],
  ['the photo is replaced', editExhibit(exhibit, 'photo', { photoRemoteId: randomUUID() })],
  ['the photo is removed', editExhibit(exhibit, 'photo', { photoRemoteId: null })],
])('deletes the files when %s', async (_description, record) => {
  const client = await createClientWithExhibit();
  await client.upload(photoRemoteId);
  expect(await countFilesAfterJobs(client.ownerId)).toBe(2);

  await client.push({ exhibits: [record] });

  expect(await countFilesAfterJobs(client.ownerId)).toBe(0);
});

it('keeps a photo that another exhibit still references', async () => {
  const client = await createClientWithExhibit();
  await client.upload(photoRemoteId);
  await client.push({ exhibits: [buildExhibit({ photoRemoteId })] });

  await client.push({ exhibits: [buildTombstone(exhibit)] });

  expect(await countFilesAfterJobs(client.ownerId)).toBe(2);
});

it('keeps a photo that is uploaded again while its deletion is pending', async () => {
  const client = await createClientWithExhibit();
  await client.upload(photoRemoteId);
  await client.push({ exhibits: [editExhibit(exhibit, 'photo', { photoRemoteId: null }, 1)] });
  await client.push({ exhibits: [editExhibit(exhibit, 'photo', { photoRemoteId }, 2)] });

  await client.upload(photoRemoteId);
  await server.runJobs();

  expect((await client.download(photoRemoteId)).statusCode).toBe(200);
});

it('keeps one copy of a photo that is uploaded twice at once', async () => {
  const client = await createClientWithExhibit();

  const responses = await Promise.all([client.upload(photoRemoteId), client.upload(photoRemoteId)]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  expect(await countFilesAfterJobs(client.ownerId)).toBe(2);
});

it('discards an upload whose exhibit is deleted while the files are written', async () => {
  const client = await createClientWithExhibit((): Promise<unknown> =>
    client.push({ exhibits: [buildTombstone(exhibit)] }),
  );

  expect(formatError(await client.upload(photoRemoteId))).toBe('409 media_not_referenced');
  expect(await countFilesAfterJobs(client.ownerId)).toBe(0);
});

it('asks for a photo again after the store failed to write it', async () => {
  const client = await createClientWithExhibit(() => Promise.reject(new Error('ENOSPC')));

  expect(formatError(await client.upload(photoRemoteId))).toBe('500 internal_error');
  expect((await client.push({ exhibits: [exhibit] })).missingMediaIds).toEqual([photoRemoteId]);
});

it('deletes the files of an upload that never commits', async () => {
  const client = await createClientWithExhibit(() => new Promise(() => {}));
  void client.upload(photoRemoteId);
  await expect.poll(() => server.listMediaFiles(client.ownerId)).not.toEqual([]);

  await makeDelayedJobsDue();

  expect(await countFilesAfterJobs(client.ownerId)).toBe(0);
});

it('keeps the files of a committed upload through the orphan check', async () => {
  const client = await createClientWithExhibit();
  await client.upload(photoRemoteId);

  await makeDelayedJobsDue();

  expect(await countFilesAfterJobs(client.ownerId)).toBe(2);
});
