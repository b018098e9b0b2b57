import path from 'node:path';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';

import { createJobLogger } from '../jobs/logger.js';
import { withConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // One lock covers both migration tools. Closing the connection releases it.
    await client.query(`SELECT pg_advisory_lock(hashtext('vitrine_migrations'))`);
    await migrateJobQueue({ connectionString: databaseUrl, logger: createJobLogger(logger) });
    const migrations = await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    logger.info({ applied: migrations.map(({ name }) => name) }, 'Database schema is current');
  });
}
