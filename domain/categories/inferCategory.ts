import type { Category } from '@/domain/categories/category';
import { findKeywordMatches, type KeywordMatch } from '@/domain/categories/findKeywordMatches';

// Bounds the work on pasted text. A valid name has at most 80 code points.
const MAX_INPUT_LENGTH = 160;

// In order of precedence; each criterion breaks the ties of the one before it.
const RANKING_CRITERIA: readonly ((match: KeywordMatch) => number)[] = [
  ({ group }) => Number(group.table !== 'fallback'),
  ({ phraseIndex }) => -phraseIndex,
  ({ group }) => Number(group.table === 'modifiers'),
  ({ wordCount }) => wordCount,
];

/**
 * Matches `name` against the keywords of all four languages. The longest match of the first phrase
 * that has one wins. On a tie the head noun does: the first in Spanish, otherwise the last.
 */
export function inferCategory(name: string): Category {
  let matches = findKeywordMatches(name.slice(0, MAX_INPUT_LENGTH));
  for (const getScore of RANKING_CRITERIA) {
    const bestScore = Math.max(...matches.map(getScore));
    matches = matches.filter((match) => getScore(match) === bestScore);
  }

  const isSpanish = matches.some(({ group }) => group.language === 'es');
  const headMatch = matches[isSpanish ? 0 : matches.length - 1];
  return headMatch?.group.category ?? 'other';
}
