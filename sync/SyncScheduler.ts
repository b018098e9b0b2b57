import { Mutex } from 'async-mutex';

import type { Database } from '@/database/database';
import type { RestoreProgress } from '@/domain/sync/syncStatus';
import { createEmitter, type Emitter } from '@/lib/emitter';
import type { MuseumChange } from '@/lib/museumChange';
import { reportError } from '@/lib/reportError';
import { hasUnsyncedChanges } from '@/repositories/backupRepository';
import { hasPendingPedestalRequests } from '@/repositories/pedestalQueueRepository';

import { type ChangeBatcher, createChangeBatcher } from './changeBatcher';
import { downloadMissingMedia } from './downloadMedia';
import { ENDED_SESSION_CODES, hasErrorCode, RequestError } from './requestError';
import { ScheduledTask } from './ScheduledTask';
import { sendPedestalRequests } from './sendPedestalRequests';
import { readSession, withSession } from './session';
import type { SyncContext, SyncServices } from './syncContext';
import { syncRecords } from './syncRecords';
import { uploadPhotos } from './uploadPhotos';

const SAVE_DEBOUNCE_MS = 1_000;

type Action<Result> = (context: SyncContext) => Promise<Result>;

/**
 * Decides when each part of sync runs. Records, uploads, pedestals and downloads are separate
 * tasks, so that a long queue of files never delays the backup of a new save.
 */
export class SyncScheduler {
  /** Notifies when a task, the outbox or `restoreProgress` may have changed. */
  readonly activity = createEmitter();
  readonly restoreProgress = new Map<RestoreProgress['stage'], RestoreProgress>();
  readonly tasks = {
    records: this.createTask((context) => this.runRecords(context)),
    uploads: this.createTask((context) => this.runUploads(context)),
    pedestals: this.createTask((context) => this.runPedestals(context)),
    downloads: this.createTask((context) => this.runDownloads(context)),
  };

  /** Held by whatever may change the session or the cursor. */
  private readonly syncMutex = new Mutex();
  private readonly changeBatcher: ChangeBatcher;
  private readonly context: SyncContext;
  private abortController = new AbortController();

  constructor(
    services: SyncServices,
    database: Database,
    private readonly changes: Emitter<MuseumChange>,
  ) {
    this.changeBatcher = createChangeBatcher(changes);
    this.context = {
      ...services,
      database,
      fileMutex: new Mutex(),
      onMuseumChange: this.changeBatcher.addChange,
      onOutboxChange: this.activity.emit,
      onNewMedia: () => void this.tasks.downloads.runNow(),
      onRestoreProgress: (progress) => {
        this.restoreProgress.set(progress.stage, progress);
        this.activity.emit();
      },
    };
  }

  /** Syncs now, after each save, on foreground and on reconnect. Returns the function that stops. */
  start(): () => void {
    const { appLifecycle, network } = this.context;
    const unsubscribeFunctions = [
      this.changes.subscribe(({ origin }) => {
        if (origin === 'user') this.handleUserChange();
      }),
      appLifecycle.subscribeToForeground(() => void this.syncNow()),
      network.subscribe(() => this.handleNetworkChange()),
    ];
    for (const task of Object.values(this.tasks)) task.enableTimers();
    this.restartTasks();

    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      for (const task of Object.values(this.tasks)) task.disableTimers();
      this.abortController.abort();
    };
  }

  /** Resolves once the records are exchanged, or have failed to be. Files follow. */
  async syncNow(): Promise<void> {
    await this.tasks.records.runNow();
    void this.tasks.downloads.runNow();
  }

  /** Runs `action` beside the tasks, and announces its changes when it ends. */
  async runAction<Result>(action: Action<Result>): Promise<Result> {
    try {
      return await action(this.context);
    } finally {
      this.changeBatcher.flushChanges();
    }
  }

  /** Cancels the tasks' requests, all of which are safe to repeat, runs `action`, then syncs. */
  runExclusive<Result>(action: Action<Result>): Promise<Result> {
    this.abortController.abort();
    return this.syncMutex.runExclusive(async () => {
      try {
        return await this.runAction(action);
      } finally {
        this.restartTasks();
      }
    });
  }

  private restartTasks(): void {
    if (this.abortController.signal.aborted) this.abortController = new AbortController();
    void this.syncNow();
  }

  private handleNetworkChange(): void {
    // A request on the lost connection would otherwise block its task until the timeout.
    this.abortController.abort();
    this.restartTasks();
  }

  private handleUserChange(): void {
    const { database } = this.context;
    if (hasPendingPedestalRequests(database)) {
      // No debounce: the user is waiting for the cut-out.
      void this.tasks.pedestals.runNow();
      void this.tasks.records.runNow();
    } else if (hasUnsyncedChanges(database)) {
      this.tasks.records.scheduleRun(SAVE_DEBOUNCE_MS);
    }
    this.activity.emit();
  }

  private createTask(action: Action<void>): ScheduledTask {
    const runWork = async (): Promise<void> => {
      if (!this.context.network.isOnline()) return;
      const { signal } = this.abortController;
      try {
        await this.runAction((context) => action({ ...context, signal }));
      } catch (error) {
        // Reconnecting, or the end of an account action, restarts the task.
        if (hasErrorCode(error, ['offline', 'cancelled', 'sign_in_needed'])) return;
        if (hasErrorCode(error, ENDED_SESSION_CODES)) {
          // Only the records task may replace the session.
          this.tasks.records.scheduleRun(SAVE_DEBOUNCE_MS);
        } else if (!(error instanceof RequestError)) reportError(error);
        throw error;
      }
    };
    return new ScheduledTask(runWork, this.activity.emit);
  }

  private async runRecords(context: SyncContext): Promise<void> {
    try {
      await this.syncMutex.runExclusive(() => withSession(context, syncRecords));
    } finally {
      this.restoreProgress.delete('records');
    }
    void this.tasks.uploads.runNow();
    void this.tasks.pedestals.runNow();
  }

  private async runUploads(context: SyncContext): Promise<void> {
    // A pedestal request may have been waiting for one of the uploaded photos.
    const onOutboxChange = (): void => void this.tasks.pedestals.runNow();
    await uploadPhotos(await readSession({ ...context, onOutboxChange }));
  }

  private async runPedestals(context: SyncContext): Promise<void> {
    const onOutboxChange = (): void => void this.tasks.records.runNow();
    await sendPedestalRequests(await readSession({ ...context, onOutboxChange }));
  }

  private async runDownloads(context: SyncContext): Promise<void> {
    try {
      await downloadMissingMedia(await readSession(context));
    } finally {
      this.restoreProgress.delete('images');
    }
  }
}
