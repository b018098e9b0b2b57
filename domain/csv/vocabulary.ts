import { CATEGORIES } from '@/domain/categories/category';
import { DISPOSAL_METHODS, EXHIBIT_KINDS, REASON_CODES } from '@/domain/exhibits/exhibit';
import { REVIEW_ANSWERS } from '@/domain/reviews/review';
import { memoizeByText } from '@/domain/text/memoizeByText';
import { normalizeText } from '@/domain/text/normalizeText';
import { CATALOGUES } from '@/locales/catalogues';

import synonyms from './valueSynonyms.json';

const COMMON_MESSAGES = Object.values(CATALOGUES).map((catalogue) => catalogue.common);

/** Returns one key for "Let go", "let_go" and "LetGo". */
export const toLookupKey = memoizeByText((text): string =>
  normalizeText(text).replace(/[^\p{L}\p{N}]/gu, ''),
);

/** Each of `synonymLists` holds the terms of one language, separated by commas. */
export function toLookupKeys(synonymLists: readonly string[]): string[] {
  return synonymLists.flatMap((list) => list.split(',')).map(toLookupKey);
}

/** The lookup knows each code, its label in every language of the app, and its synonyms. */
function createLookup<Code extends string>(
  codes: readonly Code[],
  getLabels: (messages: (typeof COMMON_MESSAGES)[number]) => Record<Code, string>,
  synonymsByCode: Partial<Record<Code, string[]>> = {},
): (text: string) => Code | null {
  const codesByKey = new Map<string, Code>();
  for (const code of codes) {
    const labels = COMMON_MESSAGES.map((messages) => getLabels(messages)[code]);
    for (const key of toLookupKeys([code, ...labels, ...(synonymsByCode[code] ?? [])])) {
      codesByKey.set(key, code);
    }
  }
  return (text) => codesByKey.get(toLookupKey(text)) ?? null;
}

export const findReasonCode = createLookup(
  REASON_CODES,
  ({ reasons }) => reasons,
  synonyms.reasons,
);
export const findCategory = createLookup(
  CATEGORIES,
  ({ categories }) => categories,
  synonyms.categories,
);
export const findDisposalMethod = createLookup(
  DISPOSAL_METHODS,
  ({ disposalMethods }) => disposalMethods,
  synonyms.disposalMethods,
);
export const findKind = createLookup(EXHIBIT_KINDS, ({ kinds }) => kinds);
export const findAnswer = createLookup(REVIEW_ANSWERS, ({ answers }) => answers);

const BLANK_KEYS = new Set(['', ...toLookupKeys(synonyms.blank)]);
const TOTAL_KEYS = new Set(toLookupKeys(synonyms.total));

/** True for an empty cell, and for what people type in one: "-", "?", "n/a", "unknown". */
export function isBlankValue(text: string): boolean {
  return BLANK_KEYS.has(toLookupKey(text));
}

export function isTotalLabel(text: string): boolean {
  return TOTAL_KEYS.has(toLookupKey(text));
}
