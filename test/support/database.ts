import { drizzle } from 'drizzle-orm/sql-js';
import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { prepareDatabase } from '@/database/prepareDatabase';
import { initializeSettings } from '@/repositories/settingsRepository';

/** Opens real SQLite in memory: empty, or a copy of the database file `bytes`. */
export async function openMemoryDatabase(bytes?: Uint8Array) {
  const wasmBinary = new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')));
  const sqlJs = await initSqlJs({ wasmBinary: wasmBinary.buffer });
  return drizzle(new sqlJs.Database(bytes));
}

export async function createTestDatabase(regionalCurrency = 'USD') {
  const database = await openMemoryDatabase();
  prepareDatabase(database);
  initializeSettings(database, regionalCurrency);
  return database;
}
