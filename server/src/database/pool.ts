import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 30_000;

/** A pool or a single connection. */
export type Database = pg.Pool | pg.ClientBase;

/** Parses columns into their wire types. */
function createTypeOverrides(): pg.CustomTypesConfig {
  const { DATE, INT8 } = pg.types.builtins;
  const overrides = new pg.TypeOverrides();
  // The default parser returns local midnight, which is another day in another time zone.
  overrides.setTypeParser(DATE, String);
  // Validation keeps every bigint below Number.MAX_SAFE_INTEGER.
  overrides.setTypeParser(INT8, Number);
  return overrides;
}

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeOverrides(),
  });
  // Without these listeners, a dropped connection is an uncaught exception. Only the message is
  // logged, because the error object references the client and its connection parameters.
  const logConnectionError = (error: Error): void => {
    logger.error({ reason: error.message }, 'PostgreSQL connection failed');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
