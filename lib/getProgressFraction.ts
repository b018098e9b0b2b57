/** Returns 0 while `progress` is unknown or has nothing to count. */
export function getProgressFraction(
  progress: { completedCount: number; totalCount: number } | null,
): number {
  return progress?.totalCount ? progress.completedCount / progress.totalCount : 0;
}
