import { expect, it, onTestFinished } from 'vitest';

import type { BackgroundRemoverOptions } from '../../src/modules/pedestal/remover/backgroundRemover.js';
import { FULL_REGION } from '../../src/modules/pedestal/schemas.js';
import { createClient, formatError } from '../support/client.js';
import { setUpTestServer } from '../support/testServer.js';
import { bookPhoto } from './images.js';
import { createObservedRemover } from './observedRemover.js';
import { postPedestal } from './requests.js';

const server = setUpTestServer();

/** Starts an app whose child process never responds and already has `requestCount` requests. */
async function startBlockedApp(requestCount: number, options?: BackgroundRemoverOptions) {
  const { backgroundRemover, firstChild } = createObservedRemover(options);
  firstChild.kill('SIGSTOP');
  const instance = await server.buildInstance({ backgroundRemover });
  onTestFinished(() => instance.app.close());
  const client = await createClient(instance);
  const exhibit = await client.addExhibitWithPhoto();
  void Promise.allSettled(
    Array.from({ length: requestCount }, () =>
      backgroundRemover.removeBackground(bookPhoto, FULL_REGION),
    ),
  );
  return { client, exhibit };
}

it('answers 503 with Retry-After when one request runs and eight wait', async () => {
  const { client, exhibit } = await startBlockedApp(9);

  const response = await postPedestal(client, exhibit.id);

  expect(formatError(response)).toBe('503 cutout_queue_full');
  expect(response.headers['retry-after']).toBe('5');
});

it('serves other routes while the queue is full', async () => {
  const { client } = await startBlockedApp(9);

  expect((await client.pull()).exhibits).toHaveLength(1);
});

it('answers 504 cutout_timeout when inference exceeds timeoutMs', async () => {
  const { client, exhibit } = await startBlockedApp(0, { timeoutMs: 10 });

  expect(formatError(await postPedestal(client, exhibit.id))).toBe('504 cutout_timeout');
});
