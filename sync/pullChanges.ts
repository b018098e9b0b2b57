import type { Database } from '@/database/database';
import { enqueueAllRecords } from '@/repositories/outboxRepository';
import { requestHeldCutouts } from '@/repositories/pedestalQueueRepository';
import {
  storePulledExhibits,
  storePulledReviews,
  storePulledSettings,
  storePulledTombstones,
} from '@/repositories/pullRepository';
import { accountState, cursorState } from '@/repositories/syncStateRepository';

import { fetchPage, type Schemas } from './api';
import type { Session } from './syncContext';

type Page = Schemas['PullResponse'];

function storePage(database: Database, page: Page): { hasNewMedia: boolean } {
  if (page.requiresFullSync) {
    enqueueAllRecords(database);
    requestHeldCutouts(database);
  }

  const { ownerId, linkedProviders, hasRecoveryCode } = page;
  accountState.write(database, {
    ownerId,
    linkedProviders,
    hasRecoveryCode,
    isSignInNeeded: false,
  });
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
  let hasMore = true;
  while (hasMore) {
    const page = await fetchPage(session, cursorState.read(database));
    const { hasNewMedia } = database.transaction((transaction) => storePage(transaction, page));
    const recordCount = page.exhibits.length + page.reviews.length + (page.settings ? 1 : 0);
    if (recordCount > 0) session.onMuseumChange();
    if (hasNewMedia) session.onNewMedia();

    hasMore = page.hasMore;
    completedCount += recordCount;
    const totalCount = completedCount + page.remainingCount;
    if (hasMore) session.onRestoreProgress({ stage: 'records', completedCount, totalCount });
  }
}
