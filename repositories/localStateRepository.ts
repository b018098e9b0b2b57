import { eq } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { Database } from '@/database/database';
import { localState } from '@/database/schema';

export interface LocalStateEntry<Value> {
  read: (database: Database) => Value | null;
  write: (database: Database, value: Value) => void;
  clear: (database: Database) => void;
}

/** Defines a JSON value that stays on this device. Changing its `schema` needs a migration. */
export function defineLocalState<Value>(
  key: string,
  schema: ZodType<Value>,
): LocalStateEntry<Value> {
  return {
    read(database) {
      const [row] = database.select().from(localState).where(eq(localState.key, key)).all();
      return row ? schema.parse(row.value) : null;
    },
    write(database, value) {
      database
        .insert(localState)
        .values({ key, value })
        .onConflictDoUpdate({ target: localState.key, set: { value } })
        .run();
    },
    clear(database) {
      database.delete(localState).where(eq(localState.key, key)).run();
    },
  };
}
