import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { hashRecoveryCode } from '../../src/modules/auth/secrets.js';
import { createClient, formatError } from '../support/client.js';
import { buildExhibits } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function issueRecoveryCode() {
  const owner = await createClient(server);
  const recoveryCode = await owner.createRecoveryCode();
  return { owner, recoveryCode, newDevice: await createClient(server) };
}

it('issues six groups of four base32 characters', async () => {
  const { recoveryCode } = await issueRecoveryCode();

  expect(recoveryCode).toMatch(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){5}$/);
});

it('restores the museum on a new device', async () => {
  const { owner, recoveryCode, newDevice } = await issueRecoveryCode();
  const exhibits = buildExhibits(5);
  await owner.push({ exhibits });

  await newDevice.redeemRecoveryCode(recoveryCode);

  expect(await newDevice.pull()).toMatchObject({ exhibits, hasRecoveryCode: true });
});

it.each([
  ['lowercase', 'ab01-cd23'],
  ['no separators', 'AB01CD23'],
  ['spaces and a line break', ' AB01 CD23\n'],
  ['an en dash', 'AB01–CD23'],
  ['full-width characters', 'ＡＢ０１ーＣＤ２３'],
  ['O for 0 and l for 1', 'ABOl-CD23'],
])('reads a code typed with %s', (_description, typedCode) => {
  expect(hashRecoveryCode(typedCode)).toEqual(hashRecoveryCode('AB01-CD23'));
});

it.each(['', '0000-0000-0000-0000-0000-0000'])('refuses the unknown code "%s"', async (code) => {
  const { newDevice } = await issueRecoveryCode();

  expect(formatError(await newDevice.redeemRecoveryCode(code))).toBe('403 invalid_identity');
});

it('refuses a code that was replaced', async () => {
  const { owner, recoveryCode, newDevice } = await issueRecoveryCode();

  await owner.createRecoveryCode();

  expect((await newDevice.redeemRecoveryCode(recoveryCode)).statusCode).toBe(403);
});

it('succeeds when a device repeats the request', async () => {
  const { owner, recoveryCode, newDevice } = await issueRecoveryCode();
  await newDevice.redeemRecoveryCode(recoveryCode);

  const response = await newDevice.redeemRecoveryCode(recoveryCode);

  expect(response.json()).toMatchObject({ ownerId: owner.ownerId, isMerged: false });
});

it('refuses the code of another museum on a signed-in device', async () => {
  const { recoveryCode, newDevice } = await issueRecoveryCode();
  await newDevice.signIn('google', randomUUID());

  const response = await newDevice.redeemRecoveryCode(recoveryCode);

  expect(formatError(response)).toBe('409 identity_conflict');
});

it('stores the code and the bearer token as SHA-256 hashes', async () => {
  const { owner, recoveryCode } = await issueRecoveryCode();

  const { rows } = await server.pool.query(
    `SELECT id FROM owners JOIN sessions ON owner_id = id
     WHERE recovery_code_hash = sha256($1) AND token_hash = sha256($2)`,
    [Buffer.from(recoveryCode.replaceAll('-', '')), Buffer.from(owner.token)],
  );

  expect(rows).toEqual([{ id: owner.ownerId }]);
});
