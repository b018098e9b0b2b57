/**
 * Returns the `editedAt` of a field group that the user changed. It exceeds `previousEditedAt`
 * even when the device's clock is behind, so an edit always beats the value that the user saw.
 */
export function getNextEditedAt(previousEditedAt: number, nowMs: number): number {
  return Math.max(nowMs, previousEditedAt + 1);
}
