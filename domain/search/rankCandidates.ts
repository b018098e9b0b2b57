import type { Exhibit } from '@/domain/exhibits/exhibit';

import type { NameQuery } from './nameQuery';
import type { MatchTier } from './searchResult';
import { buildTermPatterns, type TermPatterns } from './searchTerm';

const SCORES = { none: 0, substring: 1, wordStart: 2, wholeWord: 3, nameInQuery: 1 };
const UNSPACED_WORD_PATTERN = /^[々-힣]{2,}$/;

export interface SearchCandidate extends Pick<
  Exhibit,
  'id' | 'number' | 'category' | 'reasonCode' | 'letGoAt'
> {
  normalizedName: string;
}

export type CandidatesByTier = Record<MatchTier, SearchCandidate[]>;

interface Ranking {
  tier: MatchTier;
  score: number;
}

function scoreTerm(name: string, patterns: TermPatterns): number {
  if (patterns.wordStart.test(name)) {
    return patterns.wholeWord.test(name) ? SCORES.wholeWord : SCORES.wordStart;
  }
  return patterns.substring.test(name) ? SCORES.substring : SCORES.none;
}

function createRanker(query: NameQuery): (candidate: SearchCandidate) => Ranking | null {
  const termPatterns = query.terms.map(buildTermPatterns);
  const itemPatterns = query.itemTerms.map(buildTermPatterns);

  return ({ normalizedName: name, category }) => {
    const scores = termPatterns.map((patterns) => scoreTerm(name, patterns));
    const isSameCategory = category === query.category;
    const isNameInQuery =
      query.normalizedText.includes(name) &&
      (scores.includes(SCORES.wholeWord) || (isSameCategory && UNSPACED_WORD_PATTERN.test(name)));
    const score = scores.reduce(
      (sum, value) => sum + value,
      isNameInQuery ? SCORES.nameInQuery : 0,
    );
    const minScore = Math.min(...scores);
    if (minScore >= SCORES.wordStart) return { tier: 'similar', score };

    // The category keeps "phone case" from matching "Pencil case".
    const isSameItem = isSameCategory && itemPatterns.some(({ wholeWord }) => wholeWord.test(name));
    return minScore > SCORES.none || isNameInQuery || isSameItem ? { tier: 'close', score } : null;
  };
}

/** Best first, and otherwise in the order of `candidates`. `query` must have a term. */
export function rankCandidates(
  candidates: readonly SearchCandidate[],
  query: NameQuery,
): CandidatesByTier {
  const rankCandidate = createRanker(query);
  const rankings: (Ranking & { candidate: SearchCandidate })[] = [];
  for (const candidate of candidates) {
    const ranking = rankCandidate(candidate);
    if (ranking) rankings.push({ candidate, ...ranking });
  }
  rankings.sort((left, right) => right.score - left.score);

  const candidatesByTier: CandidatesByTier = { similar: [], close: [] };
  for (const { candidate, tier } of rankings) candidatesByTier[tier].push(candidate);
  return candidatesByTier;
}
