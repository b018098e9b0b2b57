import { getKeywordIndex, type KeywordGroup } from '@/domain/categories/keywordIndex';
import { segmentName, type Segment } from '@/domain/categories/segmentName';

export interface KeywordMatch {
  group: KeywordGroup;
  phraseIndex: number;
  /** Latin words in the match. A Japanese or Korean keyword is one word. */
  wordCount: number;
  startIndex: number;
  endIndex: number;
}

const MAX_KEYWORD_TOKEN_COUNT = 5;
const MAX_KEYWORD_SEGMENT_COUNT = 20;

// Two kana are as unspecific as one kanji or Hangul syllable: ペン also starts ペンギン.
const SHORT_KEY = /^(.|[ぁ-ゟー]{2})$/;
const KANJI_INITIAL_KEY = /^[㐀-鿿]/;
const LATIN_KEY = /^[a-z0-9]+$/;

function hasRequiredBoundaries(
  key: string,
  group: KeywordGroup,
  first: Segment,
  last: Segment,
): boolean {
  // A run of kanji has no boundary between its words, as in 電動歯ブラシ.
  const crossesTokens = first.tokenIndex !== last.tokenIndex;
  if (crossesTokens && !first.isTokenStart && !KANJI_INITIAL_KEY.test(key)) return false;
  if (!SHORT_KEY.test(key)) return true;
  return last.isTokenEnd && (first.isTokenStart || group.table !== 'fallback');
}

function appendForms(prefixes: readonly string[], { forms }: Segment): string[] {
  const keys: string[] = [];
  for (const prefix of prefixes) {
    for (const form of forms) keys.push(prefix + form);
  }
  return keys;
}

function findMatchesFrom(first: Segment, startIndex: number, segments: Segment[]): KeywordMatch[] {
  const index = getKeywordIndex();
  const matches: KeywordMatch[] = [];
  const span = segments.slice(startIndex, startIndex + MAX_KEYWORD_SEGMENT_COUNT);
  let keys = [''];

  for (const [offset, last] of span.entries()) {
    const tokenCount = last.tokenIndex - first.tokenIndex + 1;
    if (tokenCount > MAX_KEYWORD_TOKEN_COUNT) break;

    keys = appendForms(keys, last);
    // The form as typed comes first, so "glasses" is not read as the plural of "glass".
    const key = keys.find((candidate) => index.has(candidate)) ?? '';
    const group = index.get(key);
    if (!group || !hasRequiredBoundaries(key, group, first, last)) continue;

    matches.push({
      group,
      phraseIndex: first.phraseIndex,
      wordCount: LATIN_KEY.test(key) ? tokenCount : 1,
      startIndex,
      endIndex: startIndex + offset,
    });
  }
  return matches;
}

function containsMatch(outer: KeywordMatch, inner: KeywordMatch): boolean {
  return (
    outer !== inner && outer.startIndex <= inner.startIndex && outer.endIndex >= inner.endIndex
  );
}

/** Returns the keywords in `name` in reading order, without those inside a longer match. */
export function findKeywordMatches(name: string): KeywordMatch[] {
  const matches = segmentName(name).flatMap(findMatchesFrom);
  return matches.filter(
    (match) =>
      match.group.table !== 'ignored' && !matches.some((other) => containsMatch(other, match)),
  );
}
