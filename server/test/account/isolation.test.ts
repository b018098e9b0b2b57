import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createClient, formatError } from '../support/client.js';
import {
  answerReview,
  buildExhibit,
  buildReview,
  buildSettings,
  buildTombstone,
  editExhibit,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const photoId = randomUUID();
const exhibit = buildExhibit({ photoRemoteId: photoId });
const review = buildReview({ id: exhibit.id });
const editedAt = { displayCurrency: 9, notificationsOn: 9 };

/** Every authenticated route, with a body that would change the museum of createMuseum. */
const ROUTES = [
  ['POST', '/auth/link', { provider: 'recovery_code', recoveryCode: 'unknown' }],
  ['POST', '/auth/recovery-code', undefined],
  ['DELETE', '/auth/session', undefined],
  ['GET', '/sync', undefined],
  ['POST', '/sync', { exhibits: [buildTombstone(exhibit)] }],
  ['PUT', '/exhibits/{id}', editExhibit(exhibit, 'name', { name: 'Changed' })],
  ['PUT', '/reviews/{id}', answerReview(review, 'some_regret')],
  ['PUT', '/settings', buildSettings({ displayCurrency: 'KRW', editedAt })],
  ['POST', '/media', undefined],
  ['GET', '/media/{id}', undefined],
  ['POST', '/exhibits/{id}/pedestal', { region: { x: 0, y: 0, width: 0.5, height: 0.5 } }],
  ['DELETE', '/exhibits/{id}/pedestal', undefined],
  ['DELETE', '/data', undefined],
] as const;

function buildUrl(path: string) {
  return path.replace('{id}', path.startsWith('/media') ? photoId : exhibit.id);
}

async function createMuseum() {
  const owner = await createClient(server);
  await owner.push({ exhibits: [exhibit], reviews: [review], settings: buildSettings() });
  await owner.upload(photoId);
  const cutoutId = await owner.createPedestal(exhibit.id);
  const readState = async () => ({
    records: await owner.pull(),
    photo: (await owner.download(photoId)).body,
    cutout: (await owner.download(cutoutId)).body,
  });
  return { owner, cutoutId, readState, otherOwner: await createClient(server) };
}

it('covers every route except the two public ones', () => {
  const coveredRoutes = ROUTES.map(([method, path]) => `${method} ${path}`);

  const uncoveredRoutes = Object.entries(server.app.swagger().paths ?? {})
    .flatMap(([path, item]) => Object.keys(item).map((method) => `${method.toUpperCase()} ${path}`))
    .filter((route) => !coveredRoutes.includes(route));

  expect(uncoveredRoutes).toEqual(['GET /health', 'POST /auth/anonymous']);
});

describe.each(ROUTES)('%s %s', (method, path, body) => {
  const request = { method, url: buildUrl(path), body };

  it('answers 401 without a token', async () => {
    expect(formatError(await server.app.inject(request))).toBe('401 unauthorized');
  });

  it("does not change another owner's museum", async () => {
    const { readState, otherOwner } = await createMuseum();
    const expected = await readState();

    await otherOwner.request(request);
    await server.runJobs();

    expect(await readState()).toEqual(expected);
  });
});

describe('another owner', () => {
  it("pulls no records with the owner's cursor", async () => {
    const { owner, otherOwner } = await createMuseum();
    const { cursor } = await owner.pull();
    await owner.push({ exhibits: [exhibit] });

    expect(await otherOwner.pull(cursor)).toMatchObject({
      exhibits: [],
      reviews: [],
      settings: null,
    });
  });

  it.each(['full', 'thumbnail'])(
    'cannot download the %s photo by referencing it',
    async (variant) => {
      const { otherOwner } = await createMuseum();
      await otherOwner.push({ exhibits: [exhibit] });

      expect(formatError(await otherOwner.download(photoId, variant))).toBe('404 not_found');
    },
  );

  it('cannot download the cut-out', async () => {
    const { cutoutId, otherOwner } = await createMuseum();

    expect(formatError(await otherOwner.download(cutoutId))).toBe('404 not_found');
  });

  it('cannot make a pedestal from the photo by referencing it', async () => {
    const { otherOwner } = await createMuseum();
    await otherOwner.push({ exhibits: [exhibit] });

    await expect(otherOwner.createPedestal(exhibit.id)).rejects.toThrow('photo_missing');
  });

  it('cannot replace or delete the photo by uploading under the same id', async () => {
    const { readState, otherOwner } = await createMuseum();
    const expected = await readState();

    await otherOwner.push({ exhibits: [exhibit] });
    await otherOwner.upload(photoId);
    await otherOwner.push({ exhibits: [buildTombstone(exhibit)] });
    await server.runJobs();

    expect(await readState()).toEqual(expected);
  });
});
