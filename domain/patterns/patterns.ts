import type { Category } from '@/domain/categories/category';
import type { DisposalMethod, Exhibit } from '@/domain/exhibits/exhibit';
import type { ReasonCount, TotalPaid } from '@/domain/statistics/statistics';

import type { Proportion } from './proportion';

export const MIN_PATTERN_EXHIBIT_COUNT = 3;
export const MAX_BARELY_USED_DAYS = 30;

export interface CategoryLifespan {
  category: Category;
  medianUsedDays: number;
  /** The exhibits of `category` that have both a bought and a last-used date. */
  exhibitCount: number;
}

export interface DisposalCount {
  disposalMethod: DisposalMethod;
  exhibitCount: number;
}

export interface TimeTogether {
  /** Null when `exhibitCount` is 0. */
  meanDays: number | null;
  exhibitCount: number;
}

export interface YearPreview {
  year: number;
  exhibitCount: number;
  exhibit: Exhibit;
}

export interface Patterns {
  /** The year that the statistics cover, or undefined for all time. */
  year: number | undefined;
  /** Latest first. Empty when selecting a year could not change the result. */
  selectableYears: number[];
  exhibitCount: number;
  reasonCounts: ReasonCount[];
  /** Out of the exhibits with a bought date. */
  barelyUsed: Proportion;
  totalPaid: TotalPaid;
  timeTogether: TimeTogether;
  lifespans: CategoryLifespan[];
  disposalCounts: DisposalCount[];
  /** Out of the answered reviews. */
  goodCalls: Proportion;
  /** For `year`, or for the latest year with exhibits. Null for an empty museum. */
  yearPreview: YearPreview | null;
}
