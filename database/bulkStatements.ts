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

/**
 * Returns the rows whose indexed `column` is one of `keys`, for a FROM clause. It is
 * faster than `isOneOf`, for which SQLite first sorts the values.
 */
export function joinKeys(column: SQLiteColumn, keys: readonly string[]): SQL {
  // CROSS JOIN keeps the keys in the outer loop.
  return sql`
    (SELECT value AS lookup_key FROM ${toJsonTable([...new Set(keys)])})
    CROSS JOIN ${column.table} ON ${column} = lookup_key
  `;
}

function toJsonValue({ name, dataType }: SQLiteColumn): string {
  if (dataType === 'boolean') return `json(iif(${name}, 'true', 'false'))`;
  return dataType === 'json' ? `json(${name})` : name;
}

type Columns = Record<string, SQLiteColumn>;

interface RowQuery<Selection extends Columns> {
  columns: Selection;
  from: SQLiteTable | SQL;
  where?: SQL;
}

/** Reads the rows as one JSON value, which crosses into JavaScript faster than many rows do. */
export function selectRows<Selection extends Columns>(
  database: Database,
  { columns, from, where = sql`true` }: RowQuery<Selection>,
): InferColumnsDataTypes<Selection>[] {
  const members = Object.entries(columns).map(
    ([property, column]) => `'${property}', ${toJsonValue(column)}`,
  );
  const { json } = database.get<{ json: string }>(sql`
    SELECT json_group_array(json_object(${sql.raw(members.join())})) AS json
    FROM ${from} WHERE ${where}
  `);
  return JSON.parse(json) as InferColumnsDataTypes<Selection>[];
}

interface KeyQuery<Selection extends Columns> extends Omit<RowQuery<Selection>, 'from'> {
  keyColumn: SQLiteColumn;
  keys: readonly string[];
}

export function selectRowsByKeys<Selection extends Columns>(
  database: Database,
  { columns, keyColumn, keys, where }: KeyQuery<Selection>,
): InferColumnsDataTypes<Selection>[] {
  if (keys.length === 0) return [];
  return selectRows(database, { columns, from: joinKeys(keyColumn, keys), where });
}

/** Inserts `rows`, overwriting each stored row that has the same primary key and differs. */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  if (rows.length === 0) return;

  const properties = Object.keys(getTableColumns(table));
  const columns = Object.values<SQLiteColumn>(getTableColumns(table));
  const names = columns.map(({ name }) => name).join();
  const values = columns.map((_column, index) => `row_values ->> '$[${index}]'`).join();
  const newValues = columns.map(({ name }) => `excluded.${name}`).join();
  const valueLists = rows.map((row) => properties.map((property): unknown => row[property]));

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
