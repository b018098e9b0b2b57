import type { Category } from '@/domain/categories/category';
import { getKeywordIndex } from '@/domain/categories/keywordIndex';
import { segmentName, type Segment } from '@/domain/categories/segmentName';

export interface KeywordMatch {
  category: Category | null;
  language: string;
  isFallback: boolean;
  phraseIndex: number;
  /** Latin words in the match. A Japanese or Korean keyword is one word. */
  wordCount: number;
  startIndex: number;
  endIndex: number;
}

const MAX_KEYWORD_TOKEN_COUNT = 6;
const MAX_KEYWORD_SEGMENT_COUNT = 20;

// Two kana carry as little as one kanji or Hangul syllable: ペン also starts ペンギン.
const SHORT_KEY = /^(.|[ぁ-ゟー]{2})$/;
const LATIN_KEY = /^[a-z0-9]+$/;

function hasRequiredBoundaries(
  key: string,
  isFallback: boolean,
  first: Segment,
  last: Segment,
): boolean {
  if (SHORT_KEY.test(key)) return last.isTokenEnd && (first.isTokenStart || (!isFallback && first.tokenIndex === last.tokenIndex));
  // Kanji compounds have no boundary before a word, as in 電動歯ブラシ.
  return first.tokenIndex === last.tokenIndex || first.isTokenStart || /^[㐀-鿿]/.test(key);
}

function findMatchesFrom(first: Segment, startIndex: number, segments: Segment[]): KeywordMatch[] {
  const index = getKeywordIndex();
  const matches: KeywordMatch[] = [];
  const span = segments.slice(startIndex, startIndex + MAX_KEYWORD_SEGMENT_COUNT);
  let keys = [''];

  for (const [offset, last] of span.entries()) {
    const tokenCount = last.tokenIndex - first.tokenIndex + 1;
    if (tokenCount > MAX_KEYWORD_TOKEN_COUNT) break;

    keys = keys.flatMap((prefix) => last.forms.map((form) => prefix + form));
    // The form as typed comes first, so "glasses" is not read as the plural of "glass".
    const key = keys.find((candidate) => index.has(candidate)) ?? '';
    const group = index.get(key);
    if (!group || !hasRequiredBoundaries(key, group.isFallback, first, last)) continue;

    matches.push({
      category: group.category,
      language: group.language,
      isFallback: group.isFallback || (SHORT_KEY.test(key) && !first.isTokenStart),
      phraseIndex: first.phraseIndex,
      wordCount: LATIN_KEY.test(key) ? tokenCount : 1,
      startIndex,
      endIndex: startIndex + offset,
    });
  }
  return matches;
}

function containsMatch(outer: KeywordMatch, inner: KeywordMatch): boolean {
  return outer !== inner && outer.startIndex <= inner.startIndex && outer.endIndex >= inner.endIndex;
}

/** Returns the keywords in `name` in reading order, without those inside a longer match. */
export function findKeywordMatches(name: string): KeywordMatch[] {
  const matches = segmentName(name).flatMap(findMatchesFrom);
  return matches.filter(
    (match) => match.category !== null && !matches.some((other) => containsMatch(other, match)),
  );
}
