import { toTimestamp } from '@/domain/dates/timestamp';
import { lastSyncedAtState } from '@/repositories/syncStateRepository';

import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { Session } from './syncContext';

export async function syncRecords(session: Session): Promise<void> {
  // Pulling first detects a deleted account and a restored server before anything is sent.
  await pullChanges(session);
  const pushedCount = await pushChanges(session);
  if (pushedCount > 0) await pullChanges(session);
  lastSyncedAtState.write(session.database, toTimestamp(session.clock.getNowMs()));
}
