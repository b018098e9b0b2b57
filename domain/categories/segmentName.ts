import { getWordForms } from '@/domain/text/getWordForms';
import { tokenizeText } from '@/domain/text/tokenizeText';

/** The unit of matching: a whole Latin token, or one Japanese or Korean character. */
export interface Segment {
  forms: readonly string[];
  tokenIndex: number;
  isTokenStart: boolean;
  isTokenEnd: boolean;
  /** Increases after each qualifier: "lamp" is in phrase 0 of "lamp for the desk", "desk" in 1. */
  phraseIndex: number;
}

const PHRASE_PUNCTUATION = /[,;(（、，]|\s[-–—]\s/;
const JAPANESE_OR_KOREAN = /^[々-힣]/;
const ENGLISH_QUALIFIER = /^(about|by|for|from|in|of|on|that|with|without)$/;
const SPANISH_QUALIFIER = /^(con|de|del|en|para|que|sin|sobre)$/;

// After a number, 本 counts long objects instead of meaning "book".
const COUNTER_SUFFIX = /[0-9０-９] ?本/g;

export function segmentName(name: string): Segment[] {
  const segments: Segment[] = [];
  let tokenIndex = 0;
  let phraseIndex = 0;

  for (const clause of name.replace(COUNTER_SUFFIX, ' ').split(PHRASE_PUNCTUATION)) {
    for (const token of tokenizeText(clause)) {
      const parts = JAPANESE_OR_KOREAN.test(token) ? Array.from(token) : [token];
      for (const [partIndex, part] of parts.entries()) {
        segments.push({
          forms: getWordForms(part),
          tokenIndex,
          isTokenStart: partIndex === 0,
          isTokenEnd: partIndex === parts.length - 1,
          phraseIndex,
        });
      }
      tokenIndex += 1;
      if (ENGLISH_QUALIFIER.test(token) || SPANISH_QUALIFIER.test(token)) phraseIndex += 1;
    }
    phraseIndex += 1;
  }
  return segments;
}
