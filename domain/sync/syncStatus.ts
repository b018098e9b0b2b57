import type { Timestamp } from '@/domain/dates/timestamp';
import type { Exhibit } from '@/domain/exhibits/exhibit';

import type { AccountLinks } from './account';

/** When several apply, the first in this order is reported. */
export type SyncPhase =
  | 'sign_in_needed'
  | 'offline'
  | 'restoring'
  | 'syncing'
  | 'unreachable'
  | 'device_error'
  | 'refused'
  | 'waiting'
  | 'backed_up';

export interface RestoreProgress {
  /** `records` counts exhibits and reviews; `images` counts the exhibits that have an image. */
  stage: 'records' | 'images';
  completedCount: number;
  totalCount: number;
}

export interface SyncStatus extends AccountLinks {
  phase: SyncPhase;
  /** Whether any request is in progress, including downloads and pedestals. */
  isRunning: boolean;
  lastSyncedAt: Timestamp | null;
  /** Whether a change or a photo exists only on this device. */
  hasUnsyncedChanges: boolean;
  restoreProgress: RestoreProgress | null;
  /** The museum was erased because its account was deleted on another device. */
  hasDeletionNotice: boolean;
}

export interface RefusedRecord {
  subject: 'exhibit' | 'review' | 'settings' | 'photo';
  errorCode: string;
  /** Null for the settings and for a deleted exhibit. */
  exhibit: Pick<Exhibit, 'id' | 'number' | 'title'> | null;
}

/** What the server does not have yet. */
export interface PendingBackup {
  /** An exhibit and its review count as one change. */
  changeCount: number;
  photoCount: number;
  refusedCount: number;
  /** The first few of `refusedCount`. */
  refusedRecords: RefusedRecord[];
}
