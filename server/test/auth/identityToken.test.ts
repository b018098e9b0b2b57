import { createHash, randomUUID } from 'node:crypto';
import { createLocalJWKSet, decodeJwt, type JWTVerifyGetKey, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { createLocalIssuer, LOCAL_AUDIENCE } from '../../dev/localIssuer.js';
import { createIdentityVerifier } from '../../src/modules/auth/identityVerifier.js';
import { createClient, formatError } from '../support/client.js';
import { issuer, setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const untrustedIssuer = createLocalIssuer();

async function createClientWithClaims() {
  const client = await createClient(server);
  const nonce = createHash('sha256').update(`nonce:${client.token}`).digest('hex');
  return { client, claims: { sub: randomUUID(), nonce } };
}

async function createClientWithKeySet(keySet: JWTVerifyGetKey, audiences = [LOCAL_AUDIENCE]) {
  const identityVerifier = createIdentityVerifier(
    { apple: keySet, google: keySet },
    { apple: audiences, google: audiences },
  );
  return createClient(await server.buildInstance({ identityVerifier }));
}

describe.each(['apple', 'google'] as const)('an identity token from %s', (provider) => {
  it('is accepted when valid', async () => {
    const { client, claims } = await createClientWithClaims();
    const identityToken = await issuer.signToken(provider, claims);

    expect((await client.link({ provider, identityToken })).statusCode).toBe(200);
  });

  it.each([
    ['has expired', { exp: 1_700_000_000 }],
    ['has no expiry', { exp: undefined }],
    ['has the wrong audience', { aud: 'com.example.other' }],
    ['has the wrong issuer', { iss: 'https://issuer.example' }],
    ['has no subject', { sub: undefined }],
  ])('is refused when it %s', async (_description, overrides) => {
    const { client, claims } = await createClientWithClaims();
    const identityToken = await issuer.signToken(provider, { ...claims, ...overrides });

    expect(formatError(await client.link({ provider, identityToken }))).toBe(
      '403 invalid_identity',
    );
  });

  it.each([
    ['unsigned', (token: string) => new UnsecuredJWT(decodeJwt(token)).encode()],
    [
      'signed by another key',
      (token: string) => untrustedIssuer.signToken(provider, decodeJwt(token)),
    ],
    ['not a JWT', () => 'text'],
  ])('is refused when it is %s', async (_description, replaceToken) => {
    const { client, claims } = await createClientWithClaims();
    const identityToken = await replaceToken(await issuer.signToken(provider, claims));

    expect(formatError(await client.link({ provider, identityToken }))).toBe(
      '403 invalid_identity',
    );
  });

  it('is refused when the key set lacks its key id', async () => {
    const client = await createClientWithKeySet(createLocalJWKSet({ keys: [] }));

    expect(formatError(await client.signIn(provider, 'subject'))).toBe('403 invalid_identity');
  });

  it('is refused without loading keys when no audience is configured', async () => {
    const client = await createClientWithKeySet(() => Promise.reject(new Error('Unexpected')), []);

    expect(formatError(await client.signIn(provider, 'subject'))).toBe('403 invalid_identity');
  });

  it('gets 503 when the key set is unreachable', async () => {
    const client = await createClientWithKeySet(() =>
      Promise.reject(new TypeError('fetch failed')),
    );

    const response = await client.signIn(provider, 'subject');

    expect(formatError(response)).toBe('503 identity_provider_unavailable');
  });
});

it.each([
  ['apple', 'the nonce of another session', 403, { nonce: 'other' }],
  ['apple', 'no nonce', 403, { nonce: undefined }],
  ['google', 'no nonce', 200, { nonce: undefined }],
  ['google', 'a nonce chosen by the SDK', 200, { nonce: 'other' }],
  ['google', 'an issuer without a scheme', 200, { iss: 'accounts.google.com' }],
] as const)(
  'answers a token from %s with %s with %i',
  async (provider, _, statusCode, overrides) => {
    const { client, claims } = await createClientWithClaims();
    const identityToken = await issuer.signToken(provider, { ...claims, ...overrides });

    expect((await client.link({ provider, identityToken })).statusCode).toBe(statusCode);
  },
);

it('keeps the session after a refused identity token', async () => {
  const client = await createClient(server);

  await client.link({ provider: 'google', identityToken: 'text' });

  expect(await client.pull()).toMatchObject({ ownerId: client.ownerId, linkedProviders: [] });
});
