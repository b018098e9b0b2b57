import { loadDevConfig } from '../../dev/config.js';
import { replaceDatabaseName } from '../../dev/database.js';
import { withConnection } from '../../src/database/connection.js';
import { runMain } from '../../src/runMain.js';

/** Ends the run with one message when PostgreSQL is unreachable, in place of a failure per file. */
export function setup(): Promise<void> {
  return runMain(async () => {
    const databaseUrl = replaceDatabaseName(loadDevConfig().databaseUrl, 'postgres');
    await withConnection(databaseUrl, (client) => client.query('SELECT 1'));
  });
}
