import type { RunnerOptions, Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { AppleClient } from '../modules/auth/appleClient.js';
import { deleteMediaFiles } from '../modules/media/cleanup.js';
import type { MediaStore } from '../modules/media/mediaStore.js';
import { createJobLogger } from './logger.js';
import { type JobName, jobPayloadSchemas } from './queue.js';

const JOB_CONCURRENCY = 2;

interface WorkerDependencies {
  pool: Pool;
  mediaStore: MediaStore;
  appleClient: AppleClient | undefined;
  logger: Logger;
}

/** graphile-worker retries a task that throws 25 times, with exponential backoff. */
export function createWorkerOptions(
  databaseUrl: string,
  { pool, mediaStore, appleClient, logger }: WorkerDependencies,
): RunnerOptions {
  const taskList: Record<JobName, Task> = {
    async deleteMediaFiles(payload) {
      const { storageKeys } = jobPayloadSchemas.deleteMediaFiles.parse(payload);
      await deleteMediaFiles(pool, mediaStore, storageKeys);
    },
    async revokeAppleToken(payload) {
      const { refreshToken } = jobPayloadSchemas.revokeAppleToken.parse(payload);
      if (!appleClient) throw new Error('Cannot revoke an Apple token: APPLE_PRIVATE_KEY is unset');
      await appleClient.revokeRefreshToken(refreshToken);
    },
  };
  return {
    taskList,
    connectionString: databaseUrl,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    parsedCronItems: [],
    noHandleSignals: true,
    logger: createJobLogger(logger),
  };
}
