import type { Category } from '@/domain/categories/category';
import type { Exhibit, ReasonCode } from '@/domain/exhibits/exhibit';
import type { TotalPaid } from '@/domain/statistics/statistics';

/** The summary of a year that has at least one exhibit. */
export interface YearInReview {
  year: number;
  exhibitCount: number;
  topReasonCode: ReasonCode;
  topCategory: Category;
  totalPaid: TotalPaid;
  /** One to three exhibits; the first stands in the centre. */
  featuredExhibits: Exhibit[];
}
