import { and, desc, eq, not } from 'drizzle-orm';

import { isOneOf } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits } from '@/database/schema';
import type { Category } from '@/domain/categories/category';
import { REASON_CODES } from '@/domain/exhibits/exhibit';
import { findMostCommonReason } from '@/domain/patterns/aggregates';
import { type CategoryLabels, parseNameQuery } from '@/domain/search/nameQuery';
import type { SearchCandidate } from '@/domain/search/rankCandidates';
import {
  type CategoryMatches,
  type ExhibitMatch,
  INITIAL_MATCH_LIMITS,
  type MatchGroup,
  type MatchLimits,
  type SearchResult,
} from '@/domain/search/searchResult';

import { findExhibits } from './exhibitRepository';
import { findNameMatches } from './nameMatchRepository';
import { findReviews } from './reviewRepository';

const CATEGORY_MATCH_LIMIT = 5;

/** In the order of `rows`. */
function loadMatches(database: Database, rows: readonly { id: string }[]): ExhibitMatch[] {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const answers = new Map(findReviews(database, ids).map(({ id, answer }) => [id, answer]));
  return findExhibits(database, ids)
    .sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id))
    .map((exhibit) => ({ exhibit, answer: answers.get(exhibit.id) ?? null }));
}

function loadMatchGroup(
  database: Database,
  candidates: readonly SearchCandidate[],
  limit: number,
): MatchGroup {
  const reasonCounts = REASON_CODES.map((reasonCode) => ({
    reasonCode,
    exhibitCount: candidates.filter((candidate) => candidate.reasonCode === reasonCode).length,
  }));
  return {
    matches: loadMatches(database, candidates.slice(0, limit)),
    matchCount: candidates.length,
    mostCommonReason: findMostCommonReason(reasonCounts),
  };
}

function findCategoryMatches(
  database: Database,
  category: Category,
  excludedIds: readonly string[],
): CategoryMatches | null {
  if (category === 'other') return null;

  const rows = database
    .select({ id: exhibits.id })
    .from(exhibits)
    .where(and(eq(exhibits.category, category), not(isOneOf(exhibits.id, excludedIds))))
    .orderBy(desc(exhibits.letGoAt), desc(exhibits.number))
    .limit(CATEGORY_MATCH_LIMIT + 1)
    .all();
  if (rows.length === 0) return null;

  return {
    category,
    matches: loadMatches(database, rows.slice(0, CATEGORY_MATCH_LIMIT)),
    hasMore: rows.length > CATEGORY_MATCH_LIMIT,
  };
}

interface SearchOptions {
  limits?: MatchLimits;
  categoryLabels?: CategoryLabels;
}

/** Finds the exhibits that resemble the item named by `searchText`. */
export function searchExhibits(
  database: Database,
  searchText: string,
  { limits = INITIAL_MATCH_LIMITS, categoryLabels }: SearchOptions = {},
): SearchResult {
  const query = parseNameQuery(searchText, categoryLabels);
  const { similar, close } = findNameMatches(database, query);
  const matchedIds = [...similar, ...close]
    .filter(({ category }) => category === query.category)
    .map(({ id }) => id);
  return {
    searchText,
    similar: loadMatchGroup(database, similar, limits.similar),
    close: loadMatchGroup(database, close, limits.close),
    sameCategory: findCategoryMatches(database, query.category, matchedIds),
  };
}
