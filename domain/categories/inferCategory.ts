import type { Category } from '@/domain/categories/category';
import { findKeywordMatches, type KeywordMatch } from '@/domain/categories/findKeywordMatches';

// Bounds the work on pasted text. A valid name has at most 80 code points.
const MAX_INPUT_LENGTH = 160;

function compareMatches(left: KeywordMatch, right: KeywordMatch): number {
  return (
    Number(left.isFallback) - Number(right.isFallback) ||
    left.phraseIndex - right.phraseIndex ||
    right.wordCount - left.wordCount
  );
}

/**
 * Matches `name` against the keywords of all four languages. The longest match of the first phrase
 * that has one wins. On a tie the head noun does: the first in Spanish, otherwise the last.
 */
export function inferCategory(name: string): Category {
  const matches = findKeywordMatches(name.slice(0, MAX_INPUT_LENGTH));
  const isSpanish = matches.some((match) => match.language === 'es' && !match.isFallback);
  const headDirection = isSpanish ? 1 : -1;

  const [bestMatch] = matches.sort(
    (left, right) =>
      compareMatches(left, right) || headDirection * (left.startIndex - right.startIndex),
  );
  return bestMatch?.category ?? 'other';
}
