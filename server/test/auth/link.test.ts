import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createClient, formatError } from '../support/client.js';
import { answerReview, buildExhibit, buildReview, buildTombstone } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** `linked` is signed in with Google as `subject`; `anonymous` is a second installation. */
async function createTwoDevices() {
  const subject = randomUUID();
  const linked = await createClient(server);
  await linked.signIn('google', subject);
  return { subject, linked, anonymous: await createClient(server) };
}

describe('attaching an identity', () => {
  it('keeps the owner and the token', async () => {
    const client = await createClient(server);

    expect((await client.signIn('google', randomUUID())).json()).toEqual({
      ownerId: client.ownerId,
      token: client.token,
      linkedProviders: ['google'],
      hasRecoveryCode: false,
      isMerged: false,
      isRecoveryCodeRevoked: false,
    });
  });

  it('adds the other provider as a second identity', async () => {
    const { linked } = await createTwoDevices();

    await linked.signIn('apple', randomUUID());

    expect((await linked.pull()).linkedProviders).toEqual(['apple', 'google']);
  });

  it('treats the same subject at another provider as another identity', async () => {
    const { subject, anonymous } = await createTwoDevices();

    expect((await anonymous.signIn('apple', subject)).json().ownerId).toBe(anonymous.ownerId);
  });

  it('refuses a second identity of the same provider', async () => {
    const { linked } = await createTwoDevices();

    expect(formatError(await linked.signIn('google', randomUUID()))).toBe('409 identity_conflict');
  });

  it('refuses to merge two signed-in museums', async () => {
    const { subject, anonymous: other } = await createTwoDevices();
    await other.signIn('apple', randomUUID());

    expect(formatError(await other.signIn('google', subject))).toBe('409 identity_conflict');
  });

  it('gives one owner to two devices that sign in for the first time at once', async () => {
    const subject = randomUUID();
    const [first, second] = [await createClient(server), await createClient(server)];

    await Promise.all([first.signIn('google', subject), second.signIn('google', subject)]);

    expect((await first.pull()).ownerId).toBe((await second.pull()).ownerId);
  });
});

describe('signing in on a second device', () => {
  it("moves the session to the identity's owner", async () => {
    const { subject, linked, anonymous } = await createTwoDevices();

    const response = await anonymous.signIn('google', subject);

    expect(response.json()).toMatchObject({ ownerId: linked.ownerId, isMerged: true });
  });

  it('succeeds for both copies of a duplicated request', async () => {
    const { subject, anonymous } = await createTwoDevices();

    const responses = await Promise.all([1, 2].map(() => anonymous.signIn('google', subject)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  });

  it('sends its exhibits and answers to the first device, renumbered', async () => {
    const { subject, linked, anonymous } = await createTwoDevices();
    const exhibit = buildExhibit({ createdAt: '2026-06-01T00:00:00.000Z' });
    const reviews = [answerReview(buildReview({ id: exhibit.id }), 'no_regret')];
    await linked.push({ exhibits: [buildExhibit()] });
    await anonymous.push({ exhibits: [exhibit], reviews });
    const { cursor } = await linked.pull();

    await anonymous.signIn('google', subject);

    expect(await linked.pull(cursor)).toMatchObject({
      exhibits: [{ ...exhibit, number: 2 }],
      reviews,
    });
  });

  it('moves its photos', async () => {
    const { subject, linked, anonymous } = await createTwoDevices();
    const { photoRemoteId } = await anonymous.addExhibitWithPhoto();

    await anonymous.signIn('google', subject);
    await server.runJobs();

    expect((await linked.download(photoRemoteId)).statusCode).toBe(200);
  });

  it('moves its cut-outs', async () => {
    const { subject, linked, anonymous } = await createTwoDevices();
    const exhibit = await anonymous.addExhibitWithPhoto();
    const id = await anonymous.createPedestal(exhibit.id);

    await anonymous.signIn('google', subject);
    await server.runJobs();

    expect((await linked.pull()).exhibits).toMatchObject([{ cutoutRemoteId: id }]);
    expect((await linked.download(id)).body).toBe('cut-out');
  });

  it('keeps one copy of a photo that both owners uploaded', async () => {
    const { subject, linked, anonymous } = await createTwoDevices();
    const exhibit = await linked.addExhibitWithPhoto();
    await anonymous.push({ exhibits: [exhibit] });
    await anonymous.upload(exhibit.photoRemoteId);

    await anonymous.signIn('google', subject);
    await server.runJobs();

    expect(server.listMediaFiles(anonymous.ownerId)).toEqual([]);
    expect((await anonymous.download(exhibit.photoRemoteId)).statusCode).toBe(200);
  });

  it('does not bring back an exhibit or photo that the account deleted', async () => {
    const { subject, linked, anonymous } = await createTwoDevices();
    const tombstone = buildTombstone(await anonymous.addExhibitWithPhoto());
    await linked.push({ exhibits: [tombstone] });

    await anonymous.signIn('google', subject);
    await server.runJobs();

    expect((await anonymous.pull()).exhibits).toEqual([tombstone]);
    expect(server.listMediaFiles(anonymous.ownerId)).toEqual([]);
  });

  it("revokes the merged owner's recovery code and reports it", async () => {
    const { subject, anonymous } = await createTwoDevices();
    const recoveryCode = await anonymous.createRecoveryCode();

    const response = await anonymous.signIn('google', subject);

    expect(response.json().isRecoveryCodeRevoked).toBe(true);
    expect((await anonymous.redeemRecoveryCode(recoveryCode)).statusCode).toBe(403);
  });

  it("revokes the merged owner's other sessions", async () => {
    const { subject, anonymous } = await createTwoDevices();
    const third = await createClient(server);
    await third.redeemRecoveryCode(await anonymous.createRecoveryCode());

    await anonymous.signIn('google', subject);

    expect(formatError(await third.request({ url: '/sync' }))).toBe('401 unauthorized');
  });
});

describe('DELETE /auth/session', () => {
  it('signs out only the calling device', async () => {
    const { subject, linked, anonymous: second } = await createTwoDevices();
    await second.signIn('google', subject);

    await second.request({ method: 'DELETE', url: '/auth/session' });

    expect(formatError(await second.request({ url: '/sync' }))).toBe('401 unauthorized');
    expect((await linked.request({ url: '/sync' })).statusCode).toBe(200);
  });
});
