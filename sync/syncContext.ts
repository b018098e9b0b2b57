import type { Mutex } from 'async-mutex';

import type { Database } from '@/database/database';
import type { RestoreProgress } from '@/domain/sync/syncStatus';
import type { Services } from '@/services/services';

export type SyncServices = Pick<
  Services,
  | 'apiUrl'
  | 'appLifecycle'
  | 'clock'
  | 'crypto'
  | 'fileStore'
  | 'localization'
  | 'network'
  | 'tokenStore'
>;

/** What one step of sync works with. */
export interface SyncContext extends SyncServices {
  database: Database;
  /** Cancels the step's requests. */
  signal?: AbortSignal;
  /** Two downloads can have the same file as their target. */
  fileMutex: Mutex;
  onMuseumChange: () => void;
  onOutboxChange: () => void;
  /** A pulled exhibit has a photo or a cut-out that is new to this device. */
  onNewMedia: () => void;
  onRestoreProgress: (progress: RestoreProgress) => void;
}

export interface Session extends SyncContext {
  token: string;
}
