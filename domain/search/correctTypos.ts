import uFuzzy from '@leeoniya/ufuzzy';

import { findKeywordMatches } from '@/domain/categories/findKeywordMatches';
import { getWordForms } from '@/domain/text/getWordForms';

import { type NameQuery, parseNameQuery } from './nameQuery';
import { isLatinWord } from './searchTerm';

// In decomposed characters, so that a Korean syllable counts once for each of its letters.
const MIN_TYPO_WORD_LENGTH = 4;
// With one error, a shorter word starts too many others: "black" starts "blanket".
const MIN_TYPO_PREFIX_LENGTH = 7;
// Each correction becomes one SQL condition.
const MAX_CORRECTION_COUNT = 20;
const WORD_PATTERN = /[a-z]{4,}|[々ぁ-ゖー㐀-힣]{2,}/g;

const SUBSTRING_OPTIONS: uFuzzy.Options = {
  intraMode: 1,
  intraSlice: [0, Infinity],
  // The defaults recognize Latin letters only.
  intraChars: '\\S',
  interSplit: '\\s+',
};
const PREFIX_OPTIONS: uFuzzy.Options = { ...SUBSTRING_OPTIONS, interLft: 2 };
const WHOLE_WORD_OPTIONS: uFuzzy.Options = { ...PREFIX_OPTIONS, interRgt: 2 };

/** Keeps the words whose entry in `haystack` contains `needle` with at most one error. */
function filterWords(
  words: string[],
  needle: string,
  options: uFuzzy.Options,
  haystack: string[] = words,
): string[] {
  const indexes = new uFuzzy(options).filter(haystack, needle) ?? [];
  return indexes.flatMap((index) => words[index] ?? []);
}

function isKeyword(word: string): boolean {
  return findKeywordMatches(word).length > 0;
}

function findLatinCorrections(token: string, words: string[]): string[] {
  // "skirt" is another item, not a typo for "shirt".
  const corrections = filterWords(words, token, PREFIX_OPTIONS).filter(
    (word) => !(isKeyword(token) && isKeyword(word)),
  );
  if (token.length >= MIN_TYPO_PREFIX_LENGTH) return corrections;

  const wordForms = corrections.map((word) => getWordForms(word).join(' '));
  return filterWords(corrections, token, WHOLE_WORD_OPTIONS, wordForms);
}

function findCorrections(token: string, words: string[]): string[] {
  // Decomposition makes one wrong Korean letter or kana voicing mark a single error.
  const decomposedToken = token.normalize('NFD');
  if (decomposedToken.length < MIN_TYPO_WORD_LENGTH) return [];
  if (isLatinWord(token)) return findLatinCorrections(token, words);

  const decomposedWords = words.join(' ').normalize('NFD').split(' ');
  return filterWords(words, decomposedToken, SUBSTRING_OPTIONS, decomposedWords);
}

/**
 * Adds to each longer term of `query` the words of `normalizedNames` that are one typo away.
 * Returns null when there are none.
 */
export function correctTypos(
  query: NameQuery,
  normalizedNames: readonly string[],
): NameQuery | null {
  const words = [...new Set(normalizedNames.join(' ').match(WORD_PATTERN))];
  const terms = query.terms.map((term) => ({
    ...term,
    corrections: getWordForms(term.token)
      .flatMap((form) => findCorrections(form, words))
      .filter((word) => !term.forms.includes(word))
      .slice(0, MAX_CORRECTION_COUNT),
  }));
  if (terms.every(({ corrections }) => corrections.length === 0)) return null;

  const correctedTokens = terms.map(({ token, corrections }) =>
    words.includes(token) ? token : (corrections[0] ?? token),
  );
  return {
    ...parseNameQuery(correctedTokens.join(' ')),
    terms: terms.map(({ token, forms, corrections }) => ({
      token,
      forms: [...forms, ...corrections],
    })),
  };
}
