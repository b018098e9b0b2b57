import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/database/database';
import { reportError } from '@/lib/reportError';

const DATABASE_KEY = 'museum.db';

/** SQLite in memory, copied to IndexedDB after each task that writes to it. */
export async function loadBrowserDatabase(): Promise<Database> {
  const store = createStore('vitrine-database', 'files');
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlWasm).uri });
  const connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY, store));
  let isSaveScheduled = false;

  function saveDatabase(): void {
    isSaveScheduled = false;
    set(DATABASE_KEY, connection.export(), store).catch(reportError);
    // `export` reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON');
  }

  function scheduleSave(query: string): void {
    if (isSaveScheduled || /^\s*select/i.test(query)) return;
    isSaveScheduled = true;
    setTimeout(saveDatabase);
  }

  return drizzle(connection, { logger: { logQuery: scheduleSave } });
}
