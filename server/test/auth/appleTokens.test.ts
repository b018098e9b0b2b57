import { randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { afterEach, expect, it } from 'vitest';

import { createClient } from '../support/client.js';
import { startMockApple } from '../support/mockApple.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

afterEach(() =>
  server.pool.query(
    'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  ),
);

async function signInWithApple({ isAppleAvailable = true } = {}) {
  const { appleClient, publicKey, state } = await startMockApple();
  const client = await createClient(await server.buildInstance({ appleClient }));
  state.isAvailable = isAppleAvailable;
  const response = await client.signIn('apple', randomUUID(), 'apple-authorization-code');
  return { client, response, publicKey, state, runJobs: () => server.runJobs({ appleClient }) };
}

it('exchanges the authorization code at sign-in', async () => {
  const { state } = await signInWithApple();

  expect(state.requests).toMatchObject([
    {
      url: '/auth/token',
      client_id: 'com.example.vitrine',
      grant_type: 'authorization_code',
      code: 'apple-authorization-code',
    },
  ]);
});

it("signs the client secret with the team's key", async () => {
  const { state, publicKey } = await signInWithApple();

  expect(await jwtVerify(state.requests[0]?.client_secret ?? '', publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', sub: 'com.example.vitrine', aud: 'https://appleid.apple.com' },
  });
});

it('signs in although the exchange fails', async () => {
  const { response } = await signInWithApple({ isAppleAvailable: false });

  expect(response.json().linkedProviders).toEqual(['apple']);
});

it('revokes the refresh token after the account is deleted', async () => {
  const { client, state, runJobs } = await signInWithApple();

  await client.deleteAllData();
  await runJobs();

  expect(state.requests.at(-1)).toMatchObject({
    url: '/auth/revoke',
    token: 'apple-refresh-token',
    token_type_hint: 'refresh_token',
  });
});

it('keeps a failed revocation queued for a retry', async () => {
  const { client, state, runJobs } = await signInWithApple();
  state.isAvailable = false;

  await client.deleteAllData();
  await runJobs();

  const sql = 'SELECT task_identifier, attempts FROM graphile_worker.jobs';
  const { rows } = await server.pool.query(sql);
  expect(rows).toEqual([{ task_identifier: 'revokeAppleToken', attempts: 1 }]);
});

it('logs no token or code, from sign-in to a failed revocation', async () => {
  const { client, state, runJobs } = await signInWithApple();
  const recoveryCode = await client.createRecoveryCode();
  await client.redeemRecoveryCode(recoveryCode);
  state.isAvailable = false;
  await client.signIn('apple', randomUUID(), 'apple-authorization-code');
  await client.deleteAllData();
  await runJobs();

  const log = server.logLines.join('');
  const jwtPrefix = 'eyJhbGci';
  const secrets = [
    client.token,
    recoveryCode,
    jwtPrefix,
    'apple-authorization-code',
    'apple-refresh-token',
  ];
  expect(log).toContain('Apple /auth/revoke returned 503');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
