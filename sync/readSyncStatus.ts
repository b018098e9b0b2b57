import type { Database } from '@/database/database';
import { isLinked } from '@/domain/sync/account';
import type { SyncPhase, SyncStatus } from '@/domain/sync/syncStatus';
import { hasRefusedRecords, hasUnsyncedChanges } from '@/repositories/backupRepository';
import {
  accountState,
  deletionNoticeState,
  lastSyncedAtState,
} from '@/repositories/syncStateRepository';
import type { Network } from '@/services/network';

import { RequestError } from './requestError';
import type { SyncScheduler } from './SyncScheduler';

/** Returns null when no task is busy with the backup or has failed. */
function getTaskPhase({ tasks, restoreProgress }: SyncScheduler): SyncPhase | null {
  const backupTasks = [tasks.records, tasks.uploads];
  if (restoreProgress.size > 0) return 'restoring';
  if (backupTasks.some((task) => task.isRunning)) return 'syncing';
  if (backupTasks.some((task) => task.lastError instanceof RequestError)) return 'unreachable';
  const hasDeviceError = Object.values(tasks).some(
    ({ lastError }) => lastError !== null && !(lastError instanceof RequestError),
  );
  return hasDeviceError ? 'device_error' : null;
}

/** Runs after every save, so each of its queries costs the same at any museum size. */
export function readSyncStatus(
  database: Database,
  network: Network,
  scheduler: SyncScheduler,
): SyncStatus {
  const { tasks, restoreProgress } = scheduler;
  const account = accountState.read(database);
  const links = account?.isSignInNeeded ? null : account;
  const lastSyncedAt = lastSyncedAtState.read(database);
  const isUnsynced = hasUnsyncedChanges(database);

  function getPhase(): SyncPhase {
    if (account?.isSignInNeeded) return 'sign_in_needed';
    if (!network.isOnline()) return 'offline';
    const isFirstLinkedSync = lastSyncedAt === null && links !== null && isLinked(links);
    if (isFirstLinkedSync && tasks.records.isRunning) return 'restoring';
    const taskPhase = getTaskPhase(scheduler);
    if (taskPhase !== null) return taskPhase;
    if (hasRefusedRecords(database)) return 'refused';
    return isUnsynced || lastSyncedAt === null ? 'waiting' : 'backed_up';
  }

  return {
    phase: getPhase(),
    isRunning: network.isOnline() && Object.values(tasks).some((task) => task.isRunning),
    lastSyncedAt,
    hasUnsyncedChanges: isUnsynced,
    restoreProgress: restoreProgress.get('records') ?? restoreProgress.get('images') ?? null,
    linkedProviders: links?.linkedProviders ?? [],
    hasRecoveryCode: links?.hasRecoveryCode ?? false,
    hasDeletionNotice: deletionNoticeState.read(database) ?? false,
  };
}
