/** An instant as ISO 8601 text in UTC, with milliseconds. It sorts as text. */
export type Timestamp = string;

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}
