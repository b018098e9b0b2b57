// The exponent needs a sign unless the mantissa has a fraction, since "3E5" can be a model name.
const SCIENTIFIC_NOTATION_PATTERN = /^\d{1,3}(?:[.,]\d+e[+-]?|e[+-])\d{1,3}$/i;

/** Returns "1284.5" for "1.2845E+03" or "1,2845E+03", and null for any other notation. */
export function expandScientificNotation(text: string): string | null {
  return SCIENTIFIC_NOTATION_PATTERN.test(text) ? String(Number(text.replace(',', '.'))) : null;
}
