/** The PostgreSQL type of each column of `Row`. */
export type ColumnTypes<Row> = Record<keyof Row, string>;

const ISO_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** Selects timestamps as ISO 8601 text, which costs less than parsing and formatting a Date. */
export function buildSelectList(columnTypes: Record<string, string>): string {
  return Object.entries(columnTypes)
    .map(([column, columnType]) =>
      columnType === 'timestamptz'
        ? `to_char(${column} AT TIME ZONE 'UTC', '${ISO_TIMESTAMP_FORMAT}') AS ${column}`
        : column,
    )
    .join();
}

/** Only text needs the driver's escaping, which is several times slower than joining. */
export function toArrayParameter(columnType: string, values: unknown[]): unknown[] | string {
  return columnType === 'text' ? values : `{${values.map((value) => value ?? 'NULL').join()}}`;
}
