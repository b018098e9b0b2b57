export interface Proportion {
  matchCount: number;
  totalCount: number;
}

/**
 * Rounds `proportion` to an integer from 0 to `scale`. Only "none" and "all" reach the ends, so 299
 * of 300 is 99%. `totalCount` must be positive.
 */
export function scaleProportion({ matchCount, totalCount }: Proportion, scale: number): number {
  const minValue = matchCount > 0 ? 1 : 0;
  const maxValue = matchCount < totalCount ? scale - 1 : scale;
  return Math.min(maxValue, Math.max(minValue, Math.round((matchCount * scale) / totalCount)));
}

/** Returns a fraction from 0 to 1 in steps of one percent. */
export function getRoundedFraction(proportion: Proportion): number {
  return scaleProportion(proportion, 100) / 100;
}
