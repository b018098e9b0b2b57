import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/**
 * A connection or an open transaction. A transaction's callback must be synchronous: the driver
 * commits as soon as the callback returns.
 */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
