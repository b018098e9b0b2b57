import type { ReasonCode } from '@/domain/exhibits/exhibit';
import type { ReasonCount } from '@/domain/statistics/statistics';

export function computeMedian(values: readonly number[]): number {
  const sortedValues = Float64Array.from(values).sort();
  const lowerValue = sortedValues[Math.ceil(values.length / 2) - 1];
  const upperValue = sortedValues[Math.floor(values.length / 2)];
  if (lowerValue === undefined || upperValue === undefined) {
    throw new Error('Invalid values: expected at least one');
  }
  return (lowerValue + upperValue) / 2;
}

export function sumExhibitCounts(groups: readonly { exhibitCount: number }[]): number {
  return groups.reduce((total, { exhibitCount }) => total + exhibitCount, 0);
}

/** Returns null unless one reason is more common than every other. */
export function findMostCommonReason(reasonCounts: readonly ReasonCount[]): ReasonCode | null {
  const [first, second] = [...reasonCounts].sort(
    (left, right) => right.exhibitCount - left.exhibitCount,
  );
  return first && first.exhibitCount > (second?.exhibitCount ?? 0) ? first.reasonCode : null;
}
