import type { Category } from '@/domain/categories/category';
import type { Exhibit, ReasonCode } from '@/domain/exhibits/exhibit';
import type { ReviewAnswer } from '@/domain/reviews/review';

export interface ExhibitMatch {
  exhibit: Exhibit;
  answer: ReviewAnswer | null;
}

export interface MatchGroup {
  /** The best matches, up to the requested limit. */
  matches: ExhibitMatch[];
  matchCount: number;
  /** Over all `matchCount` matches. Null on a tie. */
  mostCommonReason: ReasonCode | null;
}

export interface CategoryMatches {
  category: Category;
  /** The latest exhibits of `category` whose names do not match. Never empty. */
  matches: ExhibitMatch[];
  hasMore: boolean;
}

/**
 * `similar` names have every word of the query. `close` names have them inside other words, have
 * only the words that name the item, or differ by a typo.
 */
export const MATCH_TIERS = ['similar', 'close'] as const;
export type MatchTier = (typeof MATCH_TIERS)[number];

export type MatchLimits = Record<MatchTier, number>;

export const INITIAL_MATCH_LIMITS: MatchLimits = { similar: 10, close: 5 };

export interface SearchResult extends Record<MatchTier, MatchGroup> {
  /** The text that produced this result. It lags behind the typed text during a read. */
  searchText: string;
  sameCategory: CategoryMatches | null;
}
