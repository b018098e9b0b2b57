import { describe, expect, it } from 'vitest';

import { createClient, formatError } from '../support/client.js';
import { buildExhibit, buildExhibits, buildReview, buildSettings } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('record validation', () => {
  it.each([
    ['a name of 81 code points', { name: 'a'.repeat(81) }],
    ['a title of 241 code points', { title: 'a'.repeat(241) }],
    ['a note of 141 code points', { reasonText: '🧥'.repeat(141) }],
    ['NUL', { name: 'a\0b' }],
    ['an unpaired surrogate', { name: 'a\ud83e' }],
    ['an unknown category', { category: 'pets' }],
    ['number 0', { number: 0 }],
    ['a number above 32 bits', { number: 2 ** 31 }],
    ['a negative price', { priceMinor: -1, priceCurrency: 'USD' }],
    ['a fractional price', { priceMinor: 1.5, priceCurrency: 'USD' }],
    ['an eleven-digit price', { priceMinor: 10_000_000_000, priceCurrency: 'USD' }],
    ['a price without a currency', { priceMinor: 100 }],
    ['30 February', { letGoAt: '2026-02-30' }],
    ['a date in year 0000', { boughtAt: '0000-01-01' }],
    ['a timestamp in year 0000', { createdAt: '0000-01-01T00:00:00.000Z' }],
    ['a timestamp with an offset', { createdAt: '2026-03-01T10:00:00.000+09:00' }],
    ['boughtAt after lastUsedAt', { boughtAt: '2025-02-01', lastUsedAt: '2025-01-01' }],
    ['boughtAt after letGoAt', { boughtAt: '2026-03-02' }],
    ['lastUsedAt after letGoAt', { lastUsedAt: '2026-03-02' }],
    ['an unsafe editedAt', { editedAt: { ...buildExhibit().editedAt, name: 2 ** 63 } }],
    ['an uppercase id', { id: '3F2504E0-4F89-41D3-9A0C-0305E82C3301' }],
    ['a photo id that is not a UUID', { photoRemoteId: '../photo' }],
    ['a malformed deletedAt', { deletedAt: 'yesterday' }],
  ])('rejects an exhibit with %s and stores the rest', async (_description, fields) => {
    const client = await createClient(server);
    const invalid = { ...buildExhibit(), ...fields };
    const valid = buildExhibit({ number: 2 });

    const { rejectedRecords } = await client.push({ exhibits: [invalid, valid] });

    expect(rejectedRecords).toMatchObject([
      { type: 'exhibit', id: invalid.id, code: 'invalid_record' },
    ]);
    expect((await client.pull()).exhibits).toEqual([valid]);
  });

  it.each([
    [{ name: 'a'.repeat(81) }, 'name: Too long: expected at most 80 code points'],
    [{ name: 7 }, 'name: Invalid input: expected string, received number'],
    [{ deletedAt: undefined }, 'deletedAt: expected null or a timestamp'],
  ])('names the invalid field of %o', async (fields, message) => {
    const client = await createClient(server);

    const { rejectedRecords } = await client.push({ exhibits: [{ ...buildExhibit(), ...fields }] });

    expect(rejectedRecords).toMatchObject([{ message }]);
  });

  it.each([
    [
      'an answered review with no answer',
      { reviews: [buildReview({ outcome: 'answered' })] },
      'review',
    ],
    ['an answer with no outcome', { reviews: [buildReview({ answer: 'no_regret' })] }, 'review'],
    ['a lowercase currency', { settings: buildSettings({ displayCurrency: 'usd' }) }, 'settings'],
    ['an exhibit that is not an object', { exhibits: [null] }, 'exhibit'],
  ])('rejects %s', async (_description, batch, type) => {
    const client = await createClient(server);

    const { rejectedRecords } = await client.push(batch);

    expect(rejectedRecords).toMatchObject([{ type, code: 'invalid_record' }]);
  });
});

describe('batch validation', () => {
  it('accepts 500 exhibits with text of maximum length', async () => {
    const client = await createClient(server);
    const text = { name: '🧥'.repeat(80), title: '🧥'.repeat(240), reasonText: '🧥'.repeat(140) };
    const exhibits = buildExhibits(500).map((exhibit) => ({ ...exhibit, ...text }));

    expect((await client.push({ exhibits })).rejectedRecords).toEqual([]);
  });

  it.each([
    [
      '501 records',
      JSON.stringify({ exhibits: buildExhibits(500), settings: buildSettings() }),
      '400 invalid_request',
    ],
    ['an unknown record type', '{"exhibit":[]}', '400 invalid_request'],
    ['malformed JSON', '{"exhibits":', '400 invalid_request'],
    ['a body above 4 MB', ' '.repeat(4 * 1024 * 1024 + 1), '413 payload_too_large'],
  ])('refuses %s', async (_description, body, expected) => {
    const client = await createClient(server);
    const headers = { 'content-type': 'application/json' };

    const response = await client.request({ method: 'POST', url: '/sync', headers, body });

    expect(formatError(response)).toBe(expected);
  });
});
