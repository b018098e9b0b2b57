import type { Category } from '@/domain/categories/category';

import type { DisposalMethod, ReasonCode } from './exhibit';

/** Selects the exhibits that satisfy every property given. */
export interface ExhibitFilter {
  year?: number;
  category?: Category;
  reasonCode?: ReasonCode;
  disposalMethod?: DisposalMethod;
  needsName?: boolean;
  searchText?: string;
}
