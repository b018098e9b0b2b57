import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
} from 'expo-sqlite';

import type { Database } from '@/database/database';

const DATABASE_FILE_NAME = 'museum.db';

type ExecuteMethod = 'executeSync' | 'executeForRawResultSync';

type StatementResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

type DriverStatement = Record<ExecuteMethod, (params: SQLiteBindParams) => StatementResult>;

/** The part of `SQLiteDatabase` that Drizzle's driver calls. */
interface DriverClient {
  prepareSync: (source: string) => DriverStatement;
}

/**
 * Neither Drizzle nor garbage collection finalizes a statement. Each would keep its bound values in
 * memory, and one that is read only in part would block WAL checkpoints.
 */
function createFinalizingClient(connection: SQLiteDatabase): DriverClient {
  function executeStatement(
    source: string,
    method: ExecuteMethod,
    params: SQLiteBindParams,
  ): StatementResult {
    const statement: DriverStatement & { finalizeSync: () => void } =
      connection.prepareSync(source);
    try {
      const result = statement[method](params);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0],
      };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: (source) => ({
      executeSync: (params) => executeStatement(source, 'executeSync', params),
      executeForRawResultSync: (params) =>
        executeStatement(source, 'executeForRawResultSync', params),
    }),
  };
}

/** Every call of the returned function shares one connection, so a retry meets no stale lock. */
export function createDeviceDatabaseOpener(): () => Database {
  let connection: SQLiteDatabase | undefined;
  return () => {
    connection ??= openDatabaseSync(DATABASE_FILE_NAME);
    connection.execSync('PRAGMA journal_mode = WAL');
    return drizzle(createFinalizingClient(connection) as SQLiteDatabase);
  };
}
