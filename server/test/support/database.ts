import { randomBytes } from 'node:crypto';

import { loadDevConfig } from '../../dev/config.js';
import { replaceDatabaseName } from '../../dev/database.js';

/** Names a new database on the PostgreSQL server of DATABASE_URL. */
export function generateDatabaseUrl(): string {
  const databaseName = `vitrine_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(loadDevConfig().databaseUrl, databaseName);
}
