import type { Category } from '@/domain/categories/category';

import {
  type CategoryMatches,
  type ExhibitMatch,
  MATCH_TIERS,
  type MatchGroup,
  type MatchTier,
  type SearchResult,
} from './searchResult';

export type ResultRow =
  | { type: 'match'; match: ExhibitMatch }
  | { type: 'tierHeading'; tier: MatchTier }
  | { type: 'showMore'; tier: MatchTier; remainingCount: number }
  | { type: 'categoryHeading'; category: Category; hasNameMatches: boolean }
  | { type: 'categoryLink'; category: Category };

function buildMatchRows(matches: readonly ExhibitMatch[]): ResultRow[] {
  return matches.map((match) => ({ type: 'match', match }));
}

function buildTierRows(tier: MatchTier, { matches, matchCount }: MatchGroup): ResultRow[] {
  if (matchCount === 0) return [];
  const rows: ResultRow[] = [{ type: 'tierHeading', tier }, ...buildMatchRows(matches)];
  const remainingCount = matchCount - matches.length;
  return remainingCount > 0 ? [...rows, { type: 'showMore', tier, remainingCount }] : rows;
}

function buildCategoryRows(
  { category, matches, hasMore }: CategoryMatches,
  hasNameMatches: boolean,
): ResultRow[] {
  const rows: ResultRow[] = [
    { type: 'categoryHeading', category, hasNameMatches },
    ...buildMatchRows(matches),
  ];
  return hasMore ? [...rows, { type: 'categoryLink', category }] : rows;
}

/** Flattens the sections of `result` for a virtualized list. Empty when nothing matches. */
export function buildResultRows(result: SearchResult): ResultRow[] {
  const nameRows = MATCH_TIERS.flatMap((tier) => buildTierRows(tier, result[tier]));
  if (result.sameCategory === null) return nameRows;
  return [...nameRows, ...buildCategoryRows(result.sameCategory, nameRows.length > 0)];
}
