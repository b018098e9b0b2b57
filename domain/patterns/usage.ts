import type { Category } from '@/domain/categories/category';

import { computeMedian, sumExhibitCounts } from './aggregates';
import { type CategoryLifespan, MAX_BARELY_USED_DAYS, type Patterns } from './patterns';

/** Covers the exhibits of one category that have a purchase date. */
export interface CategoryUsage {
  category: Category;
  exhibitCount: number;
  totalOwnedDays: number;
  /** One value for each exhibit that has a last use. */
  usedDayCounts: number[];
}

/** Longest first. */
function listLifespans(usages: readonly CategoryUsage[]): CategoryLifespan[] {
  return usages
    .filter(({ usedDayCounts }) => usedDayCounts.length > 0)
    .map(({ category, usedDayCounts }) => ({
      category,
      medianUsedDays: computeMedian(usedDayCounts),
      exhibitCount: usedDayCounts.length,
    }))
    .sort((left, right) => right.medianUsedDays - left.medianUsedDays);
}

/** An exhibit without a last use counts as barely used. */
export function summarizeUsage(
  usages: readonly CategoryUsage[],
): Pick<Patterns, 'barelyUsed' | 'timeTogether' | 'lifespans'> {
  const exhibitCount = sumExhibitCounts(usages);
  const totalOwnedDays = usages.reduce((total, usage) => total + usage.totalOwnedDays, 0);
  const wellUsedCount = usages
    .map(({ usedDayCounts }) => usedDayCounts.filter((dayCount) => dayCount > MAX_BARELY_USED_DAYS))
    .reduce((total, dayCounts) => total + dayCounts.length, 0);
  return {
    barelyUsed: { matchCount: exhibitCount - wellUsedCount, totalCount: exhibitCount },
    timeTogether: {
      meanDays: exhibitCount > 0 ? totalOwnedDays / exhibitCount : null,
      exhibitCount,
    },
    lifespans: listLifespans(usages),
  };
}
