import closeWithGrace from 'close-with-grace';
import type { FastifyPluginAsync } from 'fastify';
import { run as startWorker } from 'graphile-worker';
import type { Logger } from 'pino';

import { buildApp } from './app.js';
import type { Config } from './config.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { ConfigurationError, hasErrorCode } from './errors.js';
import { createWorkerOptions } from './jobs/worker.js';
import type { AppleClient } from './modules/auth/appleClient.js';
import type { IdentityVerifier } from './modules/auth/identityVerifier.js';
import { createDiskMediaStore } from './modules/media/diskMediaStore.js';
import type { MediaStore } from './modules/media/mediaStore.js';
import { createBackgroundRemover } from './modules/pedestal/remover/backgroundRemover.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

interface ServerOptions {
  logger: Logger;
  identityVerifier: IdentityVerifier;
  appleClient: AppleClient | undefined;
  plugins?: FastifyPluginAsync[];
}

async function createMediaStore({ s3, mediaDirectory }: Config): Promise<MediaStore> {
  if (!s3) return createDiskMediaStore(mediaDirectory);
  // The AWS SDK is slow to load, so only a deployment that uses it imports it.
  const { createS3MediaStore } = await import('./modules/media/s3MediaStore.js');
  return createS3MediaStore(s3);
}

/** Migrates, then serves HTTP and runs jobs until a termination signal. Returns the base URL. */
export async function startServer(config: Config, options: ServerOptions): Promise<string> {
  const { logger, identityVerifier, appleClient, plugins = [] } = options;
  const { databaseUrl, host, port, limits, trustedProxies } = config;
  await migrateDatabase(databaseUrl, logger);

  const pool = createPool(databaseUrl, config.databasePoolSize, logger);
  const services = { pool, mediaStore: await createMediaStore(config), appleClient, logger };
  const backgroundRemover = createBackgroundRemover({ threadCount: config.cutoutThreadCount });
  const app = await buildApp({
    ...services,
    backgroundRemover,
    identityVerifier,
    limits,
    trustedProxies,
  });
  for (const plugin of plugins) await app.register(plugin);
  const worker = await startWorker(createWorkerOptions(databaseUrl, services));

  // Not an error: under npm, one Ctrl-C arrives both from the terminal and from the parent process.
  const onSecondSignal = (signal: string): void => logger.info({ signal }, 'Stopping at once');
  const shutdownOptions = { delay: SHUTDOWN_TIMEOUT_MS, logger, onSecondSignal };
  closeWithGrace(shutdownOptions, async ({ err: error, signal }) => {
    if (error) logger.fatal({ err: error }, 'Stopping after an uncaught error');
    else logger.info({ signal }, 'Stopping');
    await Promise.all([app.close(), worker.stop()]);
    await Promise.all([backgroundRemover.close(), pool.end()]);
  });

  try {
    return await app.listen({ host, port });
  } catch (error) {
    if (!hasErrorCode(error, 'EADDRINUSE')) throw error;
    throw new ConfigurationError(`${host}:${port} is in use. Stop that process, or set PORT.`);
  }
}
