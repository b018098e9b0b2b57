import pluralize from 'pluralize';

import { getWordForms } from '@/domain/text/getWordForms';

// Shorter Latin words too often spell the end of one word and the start of the next.
const MIN_SEPARABLE_LATIN_LENGTH = 4;
const OPTIONAL_SEPARATOR = "[ '’.・-]?";

/** One word of a query. Its text is letters or digits only, so patterns need no escaping. */
export interface SearchTerm {
  token: string;
  /** `token` and the other spellings of the same word. */
  forms: string[];
}

export function isLatinWord(word: string): boolean {
  return /^[a-z]+$/.test(word);
}

export function createSearchTerm(token: string): SearchTerm {
  const isInflectable = isLatinWord(token) && token.length > 2;
  const plurals = isInflectable ? [pluralize.plural(token), token.replace(/z$/, 'ces')] : [];
  return { token, forms: [...new Set([...getWordForms(token), ...plurals])] };
}

/** Lets "tshirt" match "t-shirt", and "전기포트" match "전기 포트". */
function joinCharacters(form: string, separator: string): string {
  const isSeparable = !isLatinWord(form) || form.length >= MIN_SEPARABLE_LATIN_LENGTH;
  return isSeparable ? Array.from(form).join(separator) : form;
}

/** Most names contain any one Latin letter, so a letter matches only the start of a word. */
function isSingleLetter(token: string): boolean {
  return isLatinWord(token) && token.length === 1;
}

export interface TermPatterns {
  wholeWord: RegExp;
  wordStart: RegExp;
  substring: RegExp;
}

/** The patterns match normalized names. In unspaced scripts, a word can start anywhere. */
export function buildTermPatterns({ token, forms }: SearchTerm): TermPatterns {
  const isLatin = isLatinWord(token);
  const start = isLatin ? "(?<![a-z])(?<![a-z]{2}['’])" : '';
  const anyForm = forms.map((form) => joinCharacters(form, OPTIONAL_SEPARATOR)).join('|');
  const wholeWord = `${start}(?:${anyForm})(?:e?s)?(?![${isLatin ? 'a-z' : '0-9々-힣'}])`;
  const prefix = `${start}${joinCharacters(token, OPTIONAL_SEPARATOR)}`;
  const substring = `${token}|(?:${forms.join('|')})(?![a-z])`;
  return {
    wholeWord: new RegExp(wholeWord),
    wordStart: new RegExp(`${wholeWord}|${prefix}`),
    substring: new RegExp(isSingleLetter(token) ? prefix : substring),
  };
}

/**
 * Returns alternative lists of SQL GLOB patterns. A name that `buildTermPatterns` can match
 * satisfies every pattern of at least one list.
 */
export function buildGlobPatterns({ token, forms }: SearchTerm): string[][] {
  // A character class is slow, so a plain pattern rejects most names before it.
  if (isSingleLetter(token)) return [[`${token}*`], [`*${token}*`, `*[^a-z]${token}*`]];
  return forms
    .filter((form) => !forms.some((other) => other !== form && form.includes(other)))
    .map((form) => [`*${joinCharacters(form, '*')}*`]);
}
