/** Counts Unicode code points, the unit of every length limit in the app and on the server. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
