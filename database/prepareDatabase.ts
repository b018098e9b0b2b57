import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { CREATE_MUSEUM_STATEMENTS } from './migrations/0001-create-museum';

/** Append only: SQLite's `user_version` is the number of migrations that a database has had. */
const MIGRATIONS: readonly (readonly string[])[] = [CREATE_MUSEUM_STATEMENTS];

/** Configures a new connection and brings its schema up to date, wholly or not at all. */
export function prepareDatabase(database: Database): void {
  const { user_version: schemaVersion } = database.get<{ user_version: number }>(
    sql`PRAGMA user_version`,
  );
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(
      `Unsupported database schema version ${schemaVersion}: expected at most ${MIGRATIONS.length}`,
    );
  }

  database.run(sql`PRAGMA foreign_keys = ON`);
  // Keeps the statement journals of bulk writes off the disk, as Android's build does by default.
  database.run(sql`PRAGMA temp_store = MEMORY`);
  // In kibibytes. A museum of 10,000 exhibits fits; the default of 2,000 holds a fraction of it.
  database.run(sql`PRAGMA cache_size = -24000`);
  if (schemaVersion === MIGRATIONS.length) return;

  database.transaction((transaction) => {
    for (const statement of MIGRATIONS.slice(schemaVersion).flat()) {
      transaction.run(sql.raw(statement));
    }
    transaction.run(sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`));
  });
}
