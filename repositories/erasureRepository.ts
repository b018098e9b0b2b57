import type { Database } from '@/database/database';
import * as schema from '@/database/schema';

const { obsoleteFiles, ...museumTables } = schema;

/** Keeps `obsolete_files`, so that the files are still deleted after an interruption. */
export function clearMuseumTables(database: Database): void {
  // These go first, because their triggers write to other tables.
  const sourceTables = [museumTables.exhibits, museumTables.reviews];
  for (const table of new Set([...sourceTables, ...Object.values(museumTables)])) {
    database.delete(table).run();
  }
}

export function clearObsoleteFiles(database: Database): void {
  database.delete(obsoleteFiles).run();
}
