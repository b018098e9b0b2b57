import { randomUUID } from 'node:crypto';

import { getPendingBackup } from '@/repositories/backupRepository';
import { addExhibits } from '@/repositories/exhibitWriteRepository';
import { getSettings, updateSettings } from '@/repositories/settingsRepository';
import { buildExhibitInput } from '@/test/support/factories';

import { blockResponses, recordRoutes, restoreRequests } from './support/interceptors';
import { setUpTestServer } from './support/setUpTestServer';
import { createLinkedDevices, createTestDevice, syncInOrder } from './support/testDevice';
import { waitUntil } from './support/waitUntil';

const server = setUpTestServer();

async function createSharedExhibit() {
  const { first, second } = await createLinkedDevices(server);
  const { id } = first.addExhibit({ name: 'Lamp' });
  await syncInOrder(first, second);
  return { first, second, id };
}

it('acceptance check 10: a second device gets the same numbers and review answers', async () => {
  const subject = randomUUID();
  const first = await createTestDevice(server);
  const ids = ['Lamp', 'Mug', 'Book', 'Coat', 'Vase'].map((name) => first.addExhibit({ name }).id);
  first.answerReview(ids[0]!, 'no_regret');
  first.answerReview(ids[3]!, 'some_regret');
  await first.signIn(subject, 'google');

  const second = await createTestDevice(server);
  await second.signIn(subject, 'google');

  const answers = ids.map((id) => second.findReview(id)?.answer);
  expect(second.listLabels()).toEqual(['1 Lamp', '2 Mug', '3 Book', '4 Coat', '5 Vase']);
  expect(answers).toEqual(['no_regret', null, null, 'some_regret', null]);
});

it('backs up an exhibit to PostgreSQL without sign-up', async () => {
  const device = await createTestDevice(server);
  const { id } = device.addExhibit({ name: 'Wool sweater' });

  await device.sync();

  expect(await server.query('SELECT number, title FROM exhibits WHERE id = $1', [id])).toEqual([
    { number: 1, title: 'Wool sweater, never once worn' },
  ]);
});

it('polls with one request when nothing has changed', async () => {
  const { first } = await createSharedExhibit();
  const routes = recordRoutes();

  await first.sync();

  expect(routes).toEqual(['GET /sync']);
});

it('titles an exhibit with the name from one device and the reason from another', async () => {
  const { first, second, id } = await createSharedExhibit();
  first.editExhibit(id, { name: 'Blender' });
  second.editExhibit(id, { reasonCode: 'duplicate' });

  await syncInOrder(first, second, first);

  expect(first.findExhibit(id)?.title).toBe('Blender, one of two');
  expect(second.findExhibit(id)?.title).toBe('Blender, one of two');
});

describe('a number conflict', () => {
  it.each(['earlier', 'later'] as const)(
    'is won by the earlier exhibit when the %s one syncs first',
    async (firstToSync) => {
      const { first: earlier, second: later } = await createLinkedDevices(server);
      later.clock.advanceDays(1);
      earlier.addExhibit({ name: 'Lamp' });
      later.addExhibit({ name: 'Mug' });

      await syncInOrder({ earlier, later }[firstToSync], earlier, later, earlier);

      expect(earlier.listLabels()).toEqual(['1 Lamp', '2 Mug']);
      expect(later.listLabels()).toEqual(['1 Lamp', '2 Mug']);
    },
  );

  it('renumbers one exhibit when the other device pushes several batches', async () => {
    const { first, second } = await createLinkedDevices(server);
    first.addExhibit();
    second.clock.advanceDays(1);
    const proposals = Array.from({ length: 600 }, () => ({
      id: randomUUID(),
      input: buildExhibitInput(),
    }));
    const exhibits = second.saveChange(addExhibits, proposals);

    await syncInOrder(first, second);

    const renumbered = exhibits.filter(
      ({ id, number }) => second.findExhibit(id)?.number !== number,
    );
    expect(renumbered.map(({ number }) => number)).toEqual([1]);
  });
});

describe('concurrent changes', () => {
  it('keeps edits to different field groups', async () => {
    const { first, second, id } = await createSharedExhibit();
    first.editExhibit(id, { name: 'Desk lamp' });
    second.editExhibit(id, { disposalMethod: 'sold' });

    await syncInOrder(first, second);

    expect(second.findExhibit(id)).toMatchObject({ name: 'Desk lamp', disposalMethod: 'sold' });
  });

  it('keeps an edit that is saved during a push', async () => {
    const { first, second, id } = await createSharedExhibit();
    first.editExhibit(id, { name: 'Desk lamp' });
    const barrier = blockResponses(/^POST \/sync/);
    const syncing = first.sync();
    await waitUntil(barrier.isBlocking);

    first.editExhibit(id, { name: 'Floor lamp' });
    barrier.release();
    await syncing;
    await syncInOrder(first, second);

    expect(second.listLabels()).toEqual(['1 Floor lamp']);
  });

  it('lets a deletion win over an edit that reaches the server after it', async () => {
    const { first, second, id } = await createSharedExhibit();
    second.editExhibit(id, { name: 'Desk lamp' });
    const barrier = blockResponses(/^GET \/sync/);
    const syncing = second.sync();
    await waitUntil(barrier.isBlocking);
    restoreRequests();

    first.deleteExhibit(id);
    await first.sync();
    barrier.release();
    await syncing;

    expect(second.listLabels()).toEqual([]);
  });

  it('lets a deletion win over a later edit', async () => {
    const { first, second, id } = await createSharedExhibit();
    first.deleteExhibit(id);
    second.clock.advanceDays(1);
    second.editExhibit(id, { name: 'Desk lamp' });

    await syncInOrder(second, first, second);

    expect([first.listLabels(), second.listLabels()]).toEqual([[], []]);
  });
});

describe('a new device', () => {
  it('adopts the chosen display currency in place of its regional one', async () => {
    const { first, subject } = await createLinkedDevices(server);
    first.saveChange(updateSettings, { displayCurrency: 'KRW' });
    await first.sync();

    const device = await createTestDevice(server, { localeTag: 'ja-JP' });
    await device.signIn(subject);

    expect(getSettings(device.database).displayCurrency).toBe('KRW');
  });

  it('pulls the museum after a reinstall that kept the token', async () => {
    const { first } = await createSharedExhibit();
    const device = await createTestDevice(server);
    await device.tokenStore.writeToken((await first.tokenStore.readToken())!);

    await device.sync();

    expect(device.listLabels()).toEqual(['1 Lamp']);
  });
});

describe('a refused record', () => {
  async function createRefusedExhibit() {
    const { first, second } = await createLinkedDevices(server);
    const { id } = first.addExhibit({ name: 'x'.repeat(81), editedTitle: 'Lamp' });
    first.addExhibit({ name: 'Mug' });
    await syncInOrder(first, second);
    return { first, second, id };
  }

  it('is listed with its exhibit and code', async () => {
    const { first, id } = await createRefusedExhibit();

    expect(first.engine.getStatus().phase).toBe('refused');
    expect(getPendingBackup(first.database).refusedRecords).toEqual([
      {
        subject: 'exhibit',
        errorCode: 'invalid_record',
        exhibit: { id, number: 1, title: 'Lamp' },
      },
    ]);
  });

  it('does not block the other records', async () => {
    const { second } = await createRefusedExhibit();

    expect(second.listLabels()).toEqual(['2 Mug']);
  });

  it('is sent again after an edit', async () => {
    const { first, second, id } = await createRefusedExhibit();

    first.editExhibit(id, { name: 'Lamp' });
    await syncInOrder(first, second);

    expect(second.listLabels()).toEqual(['1 Lamp', '2 Mug']);
  });
});
