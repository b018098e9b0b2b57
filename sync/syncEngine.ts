import type { Database } from '@/database/database';
import type {
  DeleteAllDataResult,
  RecoveryCodeResult,
  SignOutOptions,
  SignOutResult,
} from '@/domain/sync/account';
import type { DownloadFullSizeMedia } from '@/domain/sync/media';
import type { SyncStatus } from '@/domain/sync/syncStatus';
import type { Emitter, Subscribe } from '@/lib/emitter';
import type { MuseumChange } from '@/lib/museumChange';

import { createRecoveryCode, deleteAllData, signOut, startNewBackup } from './account';
import { toAccountFailure } from './accountFailure';
import { downloadFullSizeMedia } from './downloadMedia';
import { readSyncStatus } from './readSyncStatus';
import { createSignInActions, type SignInActions } from './signIn';
import type { SyncServices } from './syncContext';
import { SyncScheduler } from './SyncScheduler';

export interface SyncEngine extends SignInActions {
  /** Starts automatic sync. Returns the function that stops it. */
  start: () => () => void;
  syncNow: () => Promise<void>;
  /** Returns the same object until the status changes. */
  getStatus: () => SyncStatus;
  /** Notifies when the status or the outbox may have changed. */
  subscribe: Subscribe;
  downloadFullSizeMedia: DownloadFullSizeMedia;
  createRecoveryCode: () => Promise<RecoveryCodeResult>;
  startNewBackup: () => Promise<void>;
  signOut: (options: SignOutOptions) => Promise<SignOutResult>;
  deleteAllData: () => Promise<DeleteAllDataResult>;
}

export function createSyncEngine(
  services: SyncServices,
  database: Database,
  changes: Emitter<MuseumChange>,
): SyncEngine {
  const scheduler = new SyncScheduler(services, database, changes);

  let status = readSyncStatus(database, services.network, scheduler);
  scheduler.activity.subscribe(() => {
    const nextStatus = readSyncStatus(database, services.network, scheduler);
    if (JSON.stringify(nextStatus) !== JSON.stringify(status)) status = nextStatus;
  });

  return {
    ...createSignInActions(services, scheduler),
    start: () => scheduler.start(),
    syncNow: () => scheduler.syncNow(),
    getStatus: () => status,
    subscribe: scheduler.activity.subscribe,
    downloadFullSizeMedia: (exhibitId, kind) =>
      scheduler.runAction((context) => downloadFullSizeMedia(context, exhibitId, kind)),
    createRecoveryCode: () => scheduler.runExclusive(createRecoveryCode).catch(toAccountFailure),
    startNewBackup: () => scheduler.runExclusive(startNewBackup),
    signOut: (options) => scheduler.runExclusive((context) => signOut(context, options)),
    deleteAllData: () => scheduler.runExclusive(deleteAllData).catch(toAccountFailure),
  };
}
