import type { Category } from '@/domain/categories/category';
import type { ReasonCode } from '@/domain/exhibits/exhibit';

export interface ReasonCount {
  reasonCode: ReasonCode;
  exhibitCount: number;
}

export interface CategoryCount {
  category: Category;
  exhibitCount: number;
}

/** The sum of the prices in one currency. Other currencies are counted, never converted. */
export interface TotalPaid {
  currencyCode: string;
  totalMinor: number;
  /** The number of exhibits that `totalMinor` covers. */
  pricedCount: number;
  otherCurrencyCount: number;
}
