import pg from 'pg';

import { ConfigurationError } from '../errors.js';

const CONNECTION_TIMEOUT_MS = 10_000;

function createConnectionError(databaseUrl: string, cause: unknown): ConfigurationError {
  const { host } = new URL(databaseUrl);
  const message =
    cause instanceof pg.DatabaseError
      ? `PostgreSQL at ${host} refused the connection: ${cause.message}. ` +
        'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE with a valid login.'
      : `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL to a running server.`;
  return new ConfigurationError(message, { cause });
}

/** Runs `callback` on a dedicated connection. A failure to connect is a ConfigurationError. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
