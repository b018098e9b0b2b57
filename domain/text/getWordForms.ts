import pluralize from 'pluralize';

import { memoizeByText } from './memoizeByText';

const SPANISH_PLURAL_RULES: readonly (readonly [RegExp, string])[] = [
  [/(.[^s])s$/, '$1'],
  [/([aeiou][djlnrsxy]|ch|..[iu])es$/, '$1'],
  [/([aeiou])ces$/, '$1z'],
];

/**
 * Returns the normalized `token` followed by each English or Spanish singular that it may be the
 * plural of. The language is unknown, so two tokens are the same word when they share any form.
 */
export const getWordForms = memoizeByText((token): string[] => {
  if (!/^[a-z]{3,}$/.test(token)) return [token];

  const spanishForms = SPANISH_PLURAL_RULES.map(([suffix, replacement]) =>
    token.replace(suffix, replacement),
  );
  return [...new Set([token, pluralize.singular(token), ...spanishForms])];
});
