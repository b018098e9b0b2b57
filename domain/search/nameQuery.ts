import { CATEGORIES, type Category } from '@/domain/categories/category';
import { findKeywordMatches } from '@/domain/categories/findKeywordMatches';
import { inferCategory } from '@/domain/categories/inferCategory';
import { segmentName } from '@/domain/categories/segmentName';
import { MAX_NAME_LENGTH } from '@/domain/exhibits/exhibit';
import { normalizeText } from '@/domain/text/normalizeText';
import { tokenizeText } from '@/domain/text/tokenizeText';

import { createSearchTerm, isLatinWord, type SearchTerm } from './searchTerm';

// Each term is compared with every name.
const MAX_TERM_COUNT = 8;
// A Korean keyboard shows a lone consonant until the next key completes its syllable.
const INCOMPLETE_SYLLABLE_PATTERN = /^[\u1100-\u11ff]+$/;

export type CategoryLabels = Partial<Record<Category, string>>;

export interface NameQuery {
  normalizedText: string;
  terms: SearchTerm[];
  /** The words that name the item instead of describing it: "lamp" in "big red lamp". */
  itemTerms: SearchTerm[];
  category: Category;
}

function listItemWords(text: string, category: Category): string[] {
  const segments = segmentName(text);
  return findKeywordMatches(text)
    .filter(({ group }) => group.category === category)
    .flatMap(({ startIndex, endIndex }) => {
      const parts = segments.slice(startIndex, endIndex + 1).flatMap(({ forms }) => forms[0] ?? []);
      const isLatinPhrase = parts.length > 1 && parts.every(isLatinWord);
      // The length excludes the "de" of "taza de café" and the "t" of "T-shirt".
      return isLatinPhrase ? parts.filter((part) => part.length > 2) : parts.join('');
    });
}

function createTerms(tokens: readonly string[]): SearchTerm[] {
  return [...new Set(tokens)].slice(0, MAX_TERM_COUNT).map(createSearchTerm);
}

/** A `searchText` equal to one of `categoryLabels` selects that category. */
export function parseNameQuery(searchText: string, categoryLabels: CategoryLabels = {}): NameQuery {
  const text = searchText.trim().slice(0, MAX_NAME_LENGTH);
  const normalizedText = normalizeText(text);
  const labelledCategory = CATEGORIES.find((category) => {
    const label = categoryLabels[category];
    return label !== undefined && normalizeText(label) === normalizedText;
  });
  const category = labelledCategory ?? inferCategory(text);
  const tokens = tokenizeText(text).filter((token) => !INCOMPLETE_SYLLABLE_PATTERN.test(token));
  return {
    normalizedText,
    terms: createTerms(tokens),
    itemTerms: createTerms(listItemWords(text, category)),
    category,
  };
}
