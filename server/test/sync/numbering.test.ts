import { expect, it } from 'vitest';

import type { ExhibitRecord } from '../../src/modules/sync/recordSchemas.js';
import { createClient } from '../support/client.js';
import { buildExhibit, buildTombstone, editExhibit } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function buildProposal(number: number, createdDay: number) {
  return buildExhibit({ number, createdAt: `2026-01-0${createdDay}T00:00:00.000Z` });
}

/** Pushes each batch in turn for a new owner, and returns the final number of each exhibit id. */
async function pushBatches(...batches: ExhibitRecord[][]) {
  const client = await createClient(server);
  for (const exhibits of batches) await client.push({ exhibits });
  const { exhibits } = await client.pull();
  return Object.fromEntries(exhibits.map(({ id, number }) => [id, number]));
}

const earlier = buildProposal(1, 1);
const later = buildProposal(1, 2);

it.each([
  ['first', [[earlier], [later]]],
  ['second', [[later], [earlier]]],
  ['in the same batch', [[later, earlier]]],
])('keeps the number of the earlier exhibit when it syncs %s', async (_order, batches) => {
  expect(await pushBatches(...batches)).toEqual({ [earlier.id]: 1, [later.id]: 2 });
});

it('keeps the number of the stored exhibit when createdAt is equal', async () => {
  const simultaneous = buildProposal(1, 1);

  const numbers = await pushBatches([earlier], [simultaneous]);

  expect(numbers).toEqual({ [earlier.id]: 1, [simultaneous.id]: 2 });
});

it.each([
  ['the stored exhibit is deleted', [[later], [buildTombstone(later)], [earlier]]],
  ['the same batch deletes the stored exhibit', [[later], [earlier, buildTombstone(later)]]],
  ['the earlier exhibit arrives deleted', [[later], [buildTombstone(earlier)]]],
])('keeps the stored number when %s', async (_description, batches) => {
  expect(await pushBatches(...batches)).toEqual({ [later.id]: 1, [earlier.id]: 2 });
});

it('renumbers one exhibit for one conflict', async () => {
  const [second, third] = [buildProposal(2, 3), buildProposal(3, 4)];

  const numbers = await pushBatches([earlier], [later, second, third]);

  expect(numbers).toEqual({ [earlier.id]: 1, [second.id]: 2, [third.id]: 3, [later.id]: 4 });
});

it('renumbers displaced exhibits in createdAt order', async () => {
  const [newest, newer] = [buildProposal(1, 9), buildProposal(2, 8)];

  const numbers = await pushBatches([earlier, buildProposal(2, 1)], [newest, newer]);

  expect(numbers).toMatchObject({ [newer.id]: 3, [newest.id]: 4 });
});

it('counts tombstones in the highest number', async () => {
  const numbers = await pushBatches([earlier, buildTombstone(buildProposal(7, 1))], [later]);

  expect(numbers[later.id]).toBe(8);
});

it('ignores the number of an exhibit that is already stored', async () => {
  expect(await pushBatches([earlier], [{ ...earlier, number: 5 }])).toEqual({ [earlier.id]: 1 });
});

it('replaces a proposal that would leave no higher number', async () => {
  const highest = buildProposal(2_147_483_647, 1);

  expect(await pushBatches([earlier], [highest])).toEqual({ [earlier.id]: 1, [highest.id]: 2 });
});

it('sends a renumbered exhibit to a device that already pulled it', async () => {
  const client = await createClient(server);
  await client.push({ exhibits: [later] });
  const { cursor } = await client.pull();

  await client.push({ exhibits: [earlier] });

  expect((await client.pull(cursor)).exhibits).toContainEqual({ ...later, number: 2 });
});

it('keeps an edit to an exhibit that the same batch displaces', async () => {
  const client = await createClient(server);
  const renamed = editExhibit(later, 'name', { name: 'Vest' });
  await client.push({ exhibits: [later] });

  await client.push({ exhibits: [earlier, renamed] });

  expect((await client.pull()).exhibits).toContainEqual({ ...renamed, number: 2 });
});

it('assigns unique numbers to concurrent pushes of the same proposal', async () => {
  const client = await createClient(server);

  await Promise.all(
    [5, 3, 1, 4, 2].map((day) => client.push({ exhibits: [buildProposal(1, day)] })),
  );

  const { exhibits } = await client.pull();
  expect(exhibits.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5]);
});
