import { getTableColumns, type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/**
 * Returns the entries of an array or an object as a table with the columns `key` and `value`. One
 * JSON parameter has no limit on the number of values, and binds several times faster than one
 * parameter for each; as UTF-8 bytes, it needs no conversion in the driver.
 */
export function toJsonTable(entries: object): SQL {
  return sql`json_each(CAST(${new TextEncoder().encode(JSON.stringify(entries))} AS TEXT))`;
}

export function isOneOf(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM ${toJsonTable(values)})`;
}

function toJsonValue(column: SQLiteColumn): SQL {
  if (column.dataType === 'boolean') return sql`json(iif(${column}, 'true', 'false'))`;
  return column.dataType === 'json' ? sql`json(${column})` : sql`${column}`;
}

interface RowQuery<Columns> {
  columns: Columns;
  from: SQLiteTable;
  where: SQL | undefined;
  orderBy?: SQL;
}

/** Reads the rows as one JSON value, which crosses into JavaScript faster than many rows do. */
export function selectRows<Columns extends Record<string, SQLiteColumn>>(
  database: Database,
  { columns, from, where, orderBy }: RowQuery<Columns>,
): InferColumnsDataTypes<Columns>[] {
  const members = Object.entries(columns).map(
    ([property, column]) => sql`${property}, ${toJsonValue(column)}`,
  );
  const order = orderBy && sql`ORDER BY ${orderBy}`;
  return database
    .select({
      json: sql<string>`json_group_array(json_object(${sql.join(members, sql`, `)}) ${order})`,
    })
    .from(from)
    .where(where)
    .all()
    .flatMap(({ json }) => JSON.parse(json) as InferColumnsDataTypes<Columns>[]);
}

/** Inserts `rows`, overwriting each stored row that has the same primary key and differs. */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  if (rows.length === 0) return;

  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const names = columns.map(([, { name }]) => name).join();
  const values = columns.map((_column, index) => `row_values ->> ${index}`).join();
  const newValues = columns.map(([, { name }]) => `excluded.${name}`).join();
  const valueLists = rows.map((row) => columns.map(([property]): unknown => row[property]));

  // Materializing parses each row once, not once for each column. Without `WHERE true`, SQLite
  // parses `ON CONFLICT` as a join condition.
  database.run(sql`
    WITH input AS MATERIALIZED (
      SELECT jsonb(value) AS row_values FROM ${toJsonTable(valueLists)}
    )
    INSERT INTO ${table} (${sql.raw(names)}) SELECT ${sql.raw(values)} FROM input WHERE true
    ON CONFLICT DO UPDATE SET (${sql.raw(names)}) = (${sql.raw(newValues)})
    WHERE (${sql.raw(names)}) IS NOT (${sql.raw(newValues)})
  `);
}
