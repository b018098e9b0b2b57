/** Returns the digits of "No. 042". */
export function padExhibitNumber(exhibitNumber: number): string {
  return String(exhibitNumber).padStart(3, '0');
}
