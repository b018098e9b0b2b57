import { normalizeText } from '@/domain/text/normalizeText';

// Matches normalized text, in which "N.º" is "n.o" and "№" is "no".
const EXHIBIT_NUMBER_PATTERN = /^(?:n\.?[o°]\.?|#)? ?(\d{1,9}) ?[番번]?$/;
// Apostrophes separate terms too, since keyboards type either a straight or a curly one.
const TERM_SEPARATOR_PATTERN = /[ ,、'’]/;
// Each term is one SQL condition, and SQLite limits the depth of an expression.
const MAX_TERM_COUNT = 32;

interface SearchQuery {
  /** An exhibit matches if its text contains every term, or if it has `exhibitNumber`. */
  terms: string[];
  exhibitNumber: number | null;
}

export function parseSearchQuery(searchText: string): SearchQuery {
  const normalizedText = normalizeText(searchText);
  const digits = EXHIBIT_NUMBER_PATTERN.exec(normalizedText)?.[1];
  return {
    terms: normalizedText
      .split(TERM_SEPARATOR_PATTERN)
      .filter((term) => term !== '')
      .slice(0, MAX_TERM_COUNT),
    exhibitNumber: digits === undefined ? null : Number(digits),
  };
}
