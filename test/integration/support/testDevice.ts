import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from '@/database/database';
import { exhibits } from '@/database/schema';
import type { EditContext } from '@/domain/edits/editContext';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import type { ReviewResponse } from '@/domain/reviews/review';
import { exhibitColumns, findExhibit } from '@/repositories/exhibitRepository';
import { deleteExhibits, updateExhibits } from '@/repositories/exhibitWriteRepository';
import { storePhoto } from '@/repositories/mediaFileRepository';
import { findReview, respondToReviews } from '@/repositories/reviewRepository';
import { accountState } from '@/repositories/syncStateRepository';
import type { IdentityProviderName } from '@/services/identityProvider';
import { addTestExhibit, buildEditContext } from '@/test/support/factories';
import type { TestServer } from '@/test/support/server';
import { createEngineServices } from '@/test/support/syncEngine';

import { waitUntil } from './waitUntil';

const BLANK_PHOTO = readFileSync(path.join(__dirname, 'blank.jpg'));

const formatLabel = ({ number, name }: { number: number; name: string }) => `${number} ${name}`;

/** A phone with the app's real database and sync engine. It syncs only when told to. */
export async function createTestDevice(server: TestServer, options = {}) {
  const services = await createEngineServices(server.url, options);
  const { changes, clock, database, engine, fileStore, tokenStore } = services;

  const getOwnerId = () => accountState.read(database)!.ownerId;
  const listExhibits = () =>
    database.select(exhibitColumns).from(exhibits).orderBy(exhibits.number).all();
  const waitUntilIdle = () => waitUntil(() => !engine.getStatus().isRunning);

  /** Resolves with the result of `action` once the sync that it starts has ended too. */
  async function completeAction<Result>(action: Promise<Result>) {
    const result = await action;
    await waitUntilIdle();
    return result;
  }

  /** Writes as `useMuseumMutation` does. */
  function saveChange<Variables, Result>(
    writeChange: (database: Database, variables: Variables, context: EditContext) => Result,
    variables: Variables,
  ) {
    const result = writeChange(database, variables, buildEditContext({ nowMs: clock.getNowMs() }));
    changes.emit({ origin: 'user' });
    return result;
  }

  return {
    ...services,
    saveChange,
    completeAction,
    waitUntilIdle,
    sync: () => completeAction(engine.syncNow()),

    signIn(subject: string, name: IdentityProviderName = 'google') {
      const signIn = async (nonce: string) => {
        const identity = { provider: name, subject, nonce };
        return (await axios.post(`${server.url}/dev/identity-token`, identity)).data;
      };
      return completeAction(engine.signIn({ name, signIn }));
    },
    /** Makes the server answer this device with 401. */
    async revokeSession() {
      const headers = { Authorization: `Bearer ${await tokenStore.readToken()}` };
      await axios.delete(`${server.url}/auth/session`, { headers, validateStatus: null });
    },

    /** Returns the new photo's id. */
    storePhoto: (bytes: Uint8Array = BLANK_PHOTO) =>
      storePhoto(services, fileStore.addTemporaryFile('picked.jpg', new Uint8Array(bytes))),
    addExhibit: (input: Partial<ExhibitInput> = {}) => saveChange(addTestExhibit, input),
    editExhibit: (exhibitId: string, edits: Partial<ExhibitInput>) =>
      saveChange(updateExhibits, { exhibitIds: [exhibitId], changes: edits }),
    deleteExhibit: (exhibitId: string) => saveChange(deleteExhibits, [exhibitId]),
    answerReview: (reviewId: string, response: ReviewResponse) =>
      saveChange(respondToReviews, { reviewIds: [reviewId], response }),

    getOwnerId,
    listExhibits,
    findExhibit: (exhibitId: string) => findExhibit(database, exhibitId),
    findReview: (reviewId: string) => findReview(database, reviewId),
    listLabels: () => listExhibits().map(formatLabel),
    async listServerLabels() {
      const query = 'SELECT number, name FROM exhibits WHERE owner_id = $1 ORDER BY number';
      return (await server.query(query, [getOwnerId()])).map(formatLabel);
    },
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Returns an anonymous device whose one exhibit is on the server. */
export async function createBackedUpDevice(server: TestServer, exhibitName: string) {
  const device = await createTestDevice(server);
  device.addExhibit({ name: exhibitName });
  await device.sync();
  return device;
}

/** Returns two devices that are signed in to one new account. */
export async function createLinkedDevices(server: TestServer) {
  const subject = randomUUID();
  const first = await createTestDevice(server);
  const second = await createTestDevice(server);
  await first.signIn(subject);
  await second.signIn(subject);
  return { first, second, subject };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync();
}
