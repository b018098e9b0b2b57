import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { beforeEach, describe, expect, it } from 'vitest';

import { createClient, formatError } from '../support/client.js';
import { buildExhibit, buildReview, buildTombstone } from '../support/factories.js';
import { buildLimits, setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

describe('rate limits of a session', () => {
  const id = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';

  async function createLimitedClient(variable: string) {
    return createClient(await server.buildInstance({ limits: buildLimits({ [variable]: '1' }) }));
  }

  it.each([
    ['RATE_LIMIT_LINK_PER_HOUR', 'POST', '/auth/link'],
    ['RATE_LIMIT_RECOVERY_CODE_PER_HOUR', 'POST', '/auth/recovery-code'],
    ['RATE_LIMIT_PEDESTAL_PER_MINUTE', 'POST', `/exhibits/${id}/pedestal`],
    ['RATE_LIMIT_SYNC_PER_MINUTE', 'GET', '/sync'],
    ['RATE_LIMIT_SYNC_PER_MINUTE', 'POST', '/sync'],
    ['RATE_LIMIT_UPLOAD_PER_MINUTE', 'POST', '/media'],
    ['RATE_LIMIT_DOWNLOAD_PER_MINUTE', 'GET', `/media/${id}`],
  ] as const)('%s limits %s %s', async (variable, method, url) => {
    const client = await createLimitedClient(variable);
    await client.request({ method, url });

    const response = await client.request({ method, url });

    expect(formatError(response)).toBe('429 rate_limited');
    expect(response.headers['retry-after']).toMatch(/^[1-9]\d*$/);
  });

  it('are counted per owner', async () => {
    const first = await createLimitedClient('RATE_LIMIT_SYNC_PER_MINUTE');
    const second = await createLimitedClient('RATE_LIMIT_SYNC_PER_MINUTE');
    await first.pull();

    expect((await second.request({ url: '/sync' })).statusCode).toBe(200);
  });

  it('reset when the window ends', async () => {
    const client = await createLimitedClient('RATE_LIMIT_SYNC_PER_MINUTE');
    await client.pull();

    await server.pool.query('UPDATE rate_limits SET expire = expire - 60000');

    expect((await client.request({ url: '/sync' })).statusCode).toBe(200);
  });
});

describe('the rate limit of new owners', () => {
  /** Sends each request to its own server instance, and returns the status codes. */
  async function createOwners(requests: InjectOptions[], trustedProxies: string[] = []) {
    const limits = buildLimits({ RATE_LIMIT_ANONYMOUS_PER_HOUR: '1' });
    const statusCodes = [];
    for (const request of requests) {
      const { app } = await server.buildInstance({ limits, trustedProxies });
      const response = await app.inject({ method: 'POST', url: '/auth/anonymous', ...request });
      statusCodes.push(response.statusCode);
    }
    return statusCodes;
  }

  const buildForwardedRequests = (...addresses: string[]) =>
    addresses.map((address) => ({ headers: { 'x-forwarded-for': address } }));

  it.each([
    ['192.0.2.1', '192.0.2.1', 429],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['192.0.2.1', '192.0.2.2', 201],
    ['2001:db8::1', '2001:db8::2', 429],
    ['2001:db8::1', '2001:db8:0:1::1', 201],
  ])('after %s on one instance, answers %s on another with %i', async (first, second, expected) => {
    const requests = [{ remoteAddress: first }, { remoteAddress: second }];

    expect(await createOwners(requests)).toEqual([201, expected]);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const requests = buildForwardedRequests('192.0.2.1', '192.0.2.2');

    expect(await createOwners(requests)).toEqual([201, 429]);
  });

  it('reads X-Forwarded-For from a trusted proxy', async () => {
    const requests = buildForwardedRequests('192.0.2.1', '192.0.2.2');

    expect(await createOwners(requests, ['127.0.0.1'])).toEqual([201, 201]);
  });

  it('counts a forwarded value that is not an IP address', async () => {
    const requests = buildForwardedRequests('unknown', 'unknown');

    expect(await createOwners(requests, ['127.0.0.1'])).toEqual([201, 429]);
  });
});

describe('the storage quota', () => {
  /** The quota holds one test photo and not two. */
  async function fillStorage() {
    const limits = { ...buildLimits(), storageQuotaBytes: 900 };
    const client = await createClient(await server.buildInstance({ limits }));
    const stored = await client.addExhibitWithPhoto();
    const photoRemoteId = randomUUID();
    await client.push({ exhibits: [buildExhibit({ photoRemoteId })] });
    return { client, stored, photoRemoteId };
  }

  it('refuses an upload and keeps none of its files', async () => {
    const { client, photoRemoteId } = await fillStorage();

    const response = await client.upload(photoRemoteId);
    await server.runJobs();

    expect(formatError(response)).toBe('413 quota_exceeded');
    expect(server.listMediaFiles(client.ownerId)).toHaveLength(2);
  });

  it('accepts the upload after a deletion frees space', async () => {
    const { client, stored, photoRemoteId } = await fillStorage();

    await client.push({ exhibits: [buildTombstone(stored)] });

    expect((await client.upload(photoRemoteId)).statusCode).toBe(200);
  });
});

describe('the record quota', () => {
  const limits = buildLimits({ RECORD_QUOTA: '1' });

  it('rejects only the new records past the quota', async () => {
    const client = await createClient(await server.buildInstance({ limits }));
    const [exhibit, review] = [buildExhibit({ number: 2 }), buildReview()];

    const response = await client.push({ exhibits: [buildExhibit(), exhibit], reviews: [review] });

    expect(response.rejectedRecords).toMatchObject([
      { type: 'exhibit', id: exhibit.id, code: 'quota_exceeded' },
      { type: 'review', id: review.id, code: 'quota_exceeded' },
    ]);
  });

  it('still accepts the deletion of a stored exhibit', async () => {
    const client = await createClient(await server.buildInstance({ limits }));
    const exhibit = buildExhibit();
    await client.push({ exhibits: [exhibit] });

    const response = await client.push({ exhibits: [buildTombstone(exhibit)] });

    expect(response.rejectedRecords).toEqual([]);
  });
});
