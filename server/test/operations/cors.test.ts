import { expect, it } from 'vitest';

import { createDevPlugin } from '../../dev/devPlugin.js';
import { issuer, setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

it.each([
  ['http://localhost:8081', true],
  ['http://127.0.0.1:8081', true],
  ['http://localhost.example', false],
])('in development, lets %s read an error response: %s', async (origin, isAllowed) => {
  const { app } = await server.buildInstance();
  await app.register(createDevPlugin(issuer));

  const { headers } = await app.inject({ url: '/sync', headers: { origin } });

  expect(headers['access-control-allow-origin'] === origin).toBe(isAllowed);
});

it('allows no origin in production', async () => {
  const origin = 'http://localhost:8081';

  const { headers } = await server.app.inject({ url: '/health', headers: { origin } });

  expect(headers['access-control-allow-origin']).toBeUndefined();
});
