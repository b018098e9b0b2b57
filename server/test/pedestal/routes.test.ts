import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fakeBackgroundRemover } from '../../dev/fakeBackgroundRemover.js';
import type { Exhibit } from '../../src/modules/sync/recordSchemas.js';
import { createClient, formatError } from '../support/client.js';
import { buildTombstone, editExhibit } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { type Client, deletePedestal, postPedestal } from './requests.js';

const removeBackground = vi.fn(fakeBackgroundRemover.removeBackground);
const server = setUpTestServer({
  backgroundRemover: { ...fakeBackgroundRemover, removeBackground },
});
const region = { x: 0.1, y: 0.2, width: 0.5, height: 0.6 };

let client: Client;
let exhibit: Exhibit;

beforeEach(async () => {
  removeBackground.mockReset();
  client = await createClient(server);
  exhibit = await client.addExhibitWithPhoto();
});

function pushPhotoId(photoRemoteId: string | null) {
  return client.push({ exhibits: [editExhibit(exhibit, 'photo', { photoRemoteId })] });
}

/** A photo and a cut-out each have two files: full size and thumbnail. */
async function countMediaFiles() {
  await server.runJobs();
  return server.listMediaFiles(client.ownerId).length;
}

describe('POST /exhibits/:id/pedestal', () => {
  it('delivers cutoutRemoteId through the next pull', async () => {
    const { cursor } = await client.pull();

    const { cutoutRemoteId } = (await postPedestal(client, exhibit.id)).json();

    expect((await client.pull(cursor)).exhibits).toMatchObject([{ cutoutRemoteId }]);
  });

  it.each([undefined, { region }])(
    'answers a repeat of body %j without inference',
    async (body) => {
      const first = await postPedestal(client, exhibit.id, body);
      removeBackground.mockRejectedValue(new Error('Unexpected inference'));

      const second = await postPedestal(client, exhibit.id, body);

      expect([second.statusCode, second.json()]).toEqual([200, first.json()]);
    },
  );

  it('stores one cut-out for concurrent identical requests', async () => {
    const [firstId, secondId] = await Promise.all([
      client.createPedestal(exhibit.id),
      client.createPedestal(exhibit.id),
    ]);

    expect(secondId).toBe(firstId);
    expect(await countMediaFiles()).toBe(4);
  });

  it('replaces the cut-out when the region changes', async () => {
    const previousId = await client.createPedestal(exhibit.id);

    await postPedestal(client, exhibit.id, { region });

    expect(formatError(await client.download(previousId))).toBe('404 not_found');
    expect(await countMediaFiles()).toBe(4);
  });

  it.each([
    ['has no photo', null],
    ['has a photo that is not uploaded yet', randomUUID()],
  ])('answers 409 photo_missing when the exhibit %s', async (_name, photoRemoteId) => {
    await pushPhotoId(photoRemoteId);

    expect(formatError(await postPedestal(client, exhibit.id))).toBe('409 photo_missing');
  });

  it.each([{ x: -0.1 }, { x: 0.6 }, { y: 0.5 }, { width: 0.04 }, { height: '0.5' }, { y: null }])(
    'answers 400 invalid_request for a region with %j',
    async (override) => {
      const response = await postPedestal(client, exhibit.id, {
        region: { ...region, ...override },
      });

      expect(formatError(response)).toBe('400 invalid_request');
    },
  );
});

describe('a change during inference', () => {
  // Each change takes the owner lock, so it would block forever if inference held that lock.
  function postPedestalDuring(applyChange: () => Promise<unknown>) {
    removeBackground.mockImplementationOnce(async (...parameters) => {
      await applyChange();
      return fakeBackgroundRemover.removeBackground(...parameters);
    });
    return postPedestal(client, exhibit.id);
  }

  it('discards the cut-out of a replaced photo', async () => {
    const response = await postPedestalDuring(() => pushPhotoId(randomUUID()));

    expect(formatError(response)).toBe('409 photo_changed');
    expect(await countMediaFiles()).toBe(0);
  });

  it('discards the cut-out of a deleted exhibit', async () => {
    const response = await postPedestalDuring(() =>
      client.push({ exhibits: [buildTombstone(exhibit)] }),
    );

    expect(formatError(response)).toBe('404 not_found');
    expect(await countMediaFiles()).toBe(0);
  });

  it('discards the cut-out of a deleted account', async () => {
    await postPedestalDuring(() => client.deleteAllData());

    expect(await countMediaFiles()).toBe(0);
  });

  it('keeps an edit of another field', async () => {
    const renamed = editExhibit(exhibit, 'name', { name: 'Cardigan' });

    const response = await postPedestalDuring(() => client.push({ exhibits: [renamed] }));

    const { cutoutRemoteId } = response.json();
    expect((await client.pull()).exhibits).toMatchObject([{ name: 'Cardigan', cutoutRemoteId }]);
  });
});

describe('DELETE /exhibits/:id/pedestal', () => {
  beforeEach(async () => {
    await client.createPedestal(exhibit.id);
  });

  it('clears cutoutRemoteId in the next pull', async () => {
    const { cursor } = await client.pull();

    await deletePedestal(client, exhibit.id);

    expect((await client.pull(cursor)).exhibits).toMatchObject([{ cutoutRemoteId: null }]);
  });

  it('leaves only the files of the photo', async () => {
    await deletePedestal(client, exhibit.id);

    expect(await countMediaFiles()).toBe(2);
  });

  it('answers 204 to a repeat', async () => {
    await deletePedestal(client, exhibit.id);

    expect((await deletePedestal(client, exhibit.id)).statusCode).toBe(204);
  });

  it('keeps a cut-out that is recreated before the deletion job runs', async () => {
    await deletePedestal(client, exhibit.id);
    const cutoutId = await client.createPedestal(exhibit.id);

    await server.runJobs();

    expect((await client.download(cutoutId)).statusCode).toBe(200);
  });
});

it.each([
  ['POST', (sender: Client) => postPedestal(sender, exhibit.id, { region })],
  ['DELETE', (sender: Client) => deletePedestal(sender, exhibit.id)],
])('%s by another owner answers 404 and changes nothing', async (_method, sendRequest) => {
  const cutoutRemoteId = await client.createPedestal(exhibit.id);

  const response = await sendRequest(await createClient(server));

  expect(formatError(response)).toBe('404 not_found');
  expect((await client.pull()).exhibits).toMatchObject([{ cutoutRemoteId }]);
});
