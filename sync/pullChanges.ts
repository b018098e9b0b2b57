import type { Database } from '@/database/database';
import { yieldToEventLoop } from '@/lib/yieldToEventLoop';
import { enqueueAllRecords } from '@/repositories/outboxRepository';
import { requestExistingCutouts } from '@/repositories/pedestalQueueRepository';
import {
  storePulledExhibits,
  storePulledReviews,
  storePulledSettings,
  storePulledTombstones,
} from '@/repositories/pullRepository';
import { cursorState } from '@/repositories/syncStateRepository';

import { fetchPage, type Schemas } from './api';
import { storeAccount } from './session';
import type { Session } from './syncContext';

type Page = Schemas['PullResponse'];

function storePage(database: Database, page: Page): { hasNewMedia: boolean } {
  if (page.requiresFullSync) {
    enqueueAllRecords(database);
    requestExistingCutouts(database);
  }

  storeAccount(database, page);
  cursorState.write(database, page.cursor);

  const tombstones = page.exhibits.filter((exhibit) => exhibit.deletedAt !== null);
  const liveExhibits = page.exhibits.filter((exhibit) => exhibit.deletedAt === null);
  storePulledTombstones(database, tombstones);
  storePulledReviews(database, page.reviews);
  if (page.settings) storePulledSettings(database, page.settings);
  return storePulledExhibits(database, liveExhibits);
}

/** Stores every page after the cursor, each with its own cursor in one transaction. */
export async function pullChanges(session: Session): Promise<void> {
  const { database } = session;
  let completedCount = 0;
  let nextPage: Promise<Page> | null = fetchPage(session, cursorState.read(database));
  while (nextPage !== null) {
    const page: Page = await nextPage;
    // The next page downloads while this one is stored. Storing blocks the thread, so the request
    // gets a turn of the event loop to be sent.
    nextPage = page.hasMore ? fetchPage(session, page.cursor) : null;
    if (nextPage !== null) await Promise.race([nextPage, yieldToEventLoop()]);

    const { hasNewMedia } = database.transaction((transaction) => storePage(transaction, page));
    const recordCount = page.exhibits.length + page.reviews.length + (page.settings ? 1 : 0);
    if (recordCount > 0) session.onMuseumChange();
    if (hasNewMedia) session.onNewMedia();

    completedCount += recordCount;
    const totalCount = completedCount + page.remainingCount;
    if (page.hasMore) session.onRestoreProgress({ stage: 'records', completedCount, totalCount });
  }
}
