import fs from 'node:fs/promises';
import path from 'node:path';
import { pino } from 'pino';

import { buildApp } from '../src/app.js';
import { createPool } from '../src/database/pool.js';
import { createDiskMediaStore } from '../src/modules/media/diskMediaStore.js';
import { loadDevConfig } from './config.js';
import { fakeBackgroundRemover } from './fakeBackgroundRemover.js';
import { createLocalIssuer } from './localIssuer.js';

const OUTPUT_PATH = path.join(import.meta.dirname, '../openapi.json');

const { databaseUrl, mediaDirectory, limits } = loadDevConfig();
const logger = pino({ level: 'silent' });

// No request is handled, so the pool never connects.
const app = await buildApp({
  pool: createPool(databaseUrl, 1, logger),
  mediaStore: createDiskMediaStore(mediaDirectory),
  backgroundRemover: fakeBackgroundRemover,
  identityVerifier: createLocalIssuer().identityVerifier,
  appleClient: undefined,
  logger,
  limits,
  trustedProxies: [],
});
await app.ready();
await fs.writeFile(OUTPUT_PATH, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
