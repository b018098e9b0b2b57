import { expect, it } from 'vitest';

import { loadConfig } from '../../src/config.js';

const REQUIRED = { DATABASE_URL: 'postgres://vitrine:secret@127.0.0.1/vitrine' };

it('defaults to loopback, disk storage, no proxy and no sign-in provider', () => {
  expect(loadConfig(REQUIRED)).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    s3: undefined,
    trustedProxies: [],
    identityAudiences: { apple: [], google: [] },
  });
});

it('treats an empty variable as unset', () => {
  expect(loadConfig({ ...REQUIRED, PORT: '' }).port).toBe(4000);
});

it('splits a comma-separated list', () => {
  const config = loadConfig({ ...REQUIRED, GOOGLE_CLIENT_IDS: 'web-id, ios-id' });

  expect(config.identityAudiences.google).toEqual(['web-id', 'ios-id']);
});

it('accepts the URL of a Unix socket', () => {
  const databaseUrl = 'postgresql:///vitrine?host=/var/run/postgresql';

  expect(loadConfig({ DATABASE_URL: databaseUrl }).databaseUrl).toBe(databaseUrl);
});

it.each([
  ['DATABASE_URL', { DATABASE_URL: undefined }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://127.0.0.1/vitrine' }],
  ['PORT', { PORT: '70000' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['RATE_LIMIT_SYNC_PER_MINUTE', { RATE_LIMIT_SYNC_PER_MINUTE: '0' }],
  ['S3_ACCESS_KEY_ID', { S3_BUCKET: 'media', S3_ENDPOINT: 'http://127.0.0.1:8333' }],
  ['APPLE_PRIVATE_KEY', { APPLE_KEY_ID: 'KEY1234567' }],
])('names %s in the error for %o', (variable, environment) => {
  expect(() => loadConfig({ ...REQUIRED, ...environment })).toThrow(variable);
});
