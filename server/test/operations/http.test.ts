import pg from 'pg';
import { expect, it } from 'vitest';

import { createClient, formatError } from '../support/client.js';
import { generateDatabaseUrl } from '../support/database.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function buildInstanceWithoutDatabase() {
  return server.buildInstance({ pool: new pg.Pool({ connectionString: generateDatabaseUrl() }) });
}

it('passes the health check', async () => {
  expect((await server.app.inject('/health')).json()).toEqual({ status: 'ok' });
});

it('fails the health check when the database is unavailable', async () => {
  const { app } = await buildInstanceWithoutDatabase();

  expect(formatError(await app.inject('/health'))).toBe('503 service_unavailable');
});

it('hides the cause of an internal error from the client', async () => {
  const { app } = await buildInstanceWithoutDatabase();

  const response = await app.inject({ method: 'POST', url: '/auth/anonymous' });

  expect(response.json()).toEqual({ code: 'internal_error', message: 'Internal server error' });
});

it('reconnects after PostgreSQL closes its connections', async () => {
  const client = await createClient(server);
  await Promise.all([client.pull(), client.pull(), client.pull()]);

  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );

  await expect.poll(() => server.pool.totalCount).toBe(1);
  expect(await Promise.all([client.pull(), client.pull()])).toMatchObject([
    { ownerId: client.ownerId },
    { ownerId: client.ownerId },
  ]);
});

it.each([
  ['an unknown route', '404 not_found', { url: '/unknown' }],
  ['a malformed URL', '400 invalid_request', { url: '/media/%zz' }],
  [
    'an unknown token',
    '401 unauthorized',
    { url: '/sync', headers: { authorization: 'Bearer x' } },
  ],
  [
    'an XML body',
    '415 unsupported_media_type',
    {
      method: 'POST',
      url: '/auth/anonymous',
      headers: { 'content-type': 'text/xml' },
      body: '<a/>',
    },
  ],
] as const)('answers %s with %s', async (_description, expected, request) => {
  expect(formatError(await server.app.inject(request))).toBe(expected);
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'accepts an empty body labelled %s',
  async (contentType) => {
    const headers = { 'content-type': contentType, 'content-length': '0' };

    const response = await server.app.inject({ method: 'POST', url: '/auth/anonymous', headers });

    expect(response.statusCode).toBe(201);
  },
);
