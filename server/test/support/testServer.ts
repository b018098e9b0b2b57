import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { runOnce } from 'graphile-worker';
import { pino } from 'pino';
import { afterAll, beforeAll } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/database.js';
import { fakeBackgroundRemover } from '../../dev/fakeBackgroundRemover.js';
import { createLocalIssuer } from '../../dev/localIssuer.js';
import { type AppDependencies, buildApp } from '../../src/app.js';
import { type Limits, loadConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { createDiskMediaStore } from '../../src/modules/media/diskMediaStore.js';
import { generateDatabaseUrl } from './database.js';

const POOL_SIZE = 4;

export const issuer = createLocalIssuer();

/** The default limits, except those per address, because every test client has the same address. */
export function buildLimits(environment: Record<string, string> = {}): Limits {
  return loadConfig({
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    RATE_LIMIT_ANONYMOUS_PER_HOUR: '100000',
    RATE_LIMIT_LINK_PER_HOUR: '100000',
    ...environment,
  }).limits;
}

interface TestServerOptions extends Partial<AppDependencies> {
  /** Runs on the empty database, before the migrations. */
  prepareDatabase?: (databaseUrl: string) => Promise<unknown>;
}

/** Gives the calling suite an app with its own database and media directory. */
export function setUpTestServer({ prepareDatabase, ...overrides }: TestServerOptions = {}) {
  const databaseUrl = generateDatabaseUrl();
  const mediaDirectory = path.join(os.tmpdir(), path.basename(new URL(databaseUrl).pathname));
  const logLines: string[] = [];
  const logger = pino({ level: 'debug' }, { write: (line) => void logLines.push(line) });
  const dependencies: AppDependencies = {
    pool: createPool(databaseUrl, POOL_SIZE, logger),
    mediaStore: createDiskMediaStore(mediaDirectory),
    backgroundRemover: fakeBackgroundRemover,
    identityVerifier: issuer.identityVerifier,
    appleClient: undefined,
    logger,
    limits: buildLimits(),
    trustedProxies: [],
    ...overrides,
  };
  let app: FastifyInstance;

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await prepareDatabase?.(databaseUrl);
    await migrateDatabase(databaseUrl, logger);
    app = await buildApp(dependencies);
    await app.ready();
  });

  afterAll(async () => {
    await app.close();
    await dependencies.pool.end();
    await dropDatabase(databaseUrl);
    fs.rmSync(mediaDirectory, { recursive: true, force: true });
  });

  return {
    get app() {
      return app;
    },
    dependencies,
    pool: dependencies.pool,
    databaseUrl,
    logLines,
    /** Builds another server instance on the same database and media directory. */
    async buildInstance(instanceOverrides: Partial<AppDependencies> = {}) {
      return { app: await buildApp({ ...dependencies, ...instanceOverrides }) };
    },
    /** Runs every job that is due. */
    runJobs(jobOverrides: Partial<AppDependencies> = {}) {
      const options = createWorkerOptions(databaseUrl, {
        ...dependencies,
        ...jobOverrides,
        logger,
      });
      return runOnce(options);
    },
    listMediaFiles(ownerId: string) {
      const ownerDirectory = path.join(mediaDirectory, ownerId);
      return fs.existsSync(ownerDirectory) ? fs.readdirSync(ownerDirectory) : [];
    },
  };
}
