/** Logs an unexpected failure of background work, which has no screen to show it on. */
export function reportError(error: unknown): void {
  console.error(error);
}
