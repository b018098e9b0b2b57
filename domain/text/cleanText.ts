import { isPrintableAscii } from './isPrintableAscii';

const LINE_BREAKS_AND_TABS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;
const CONTROL_CHARACTERS = /\p{Cc}/gu;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/**
 * Returns typed or imported `text` as one trimmed NFC line. PostgreSQL rejects NUL and unpaired
 * surrogates. Format characters are kept because emoji sequences contain them.
 */
export function cleanText(text: string): string {
  if (isPrintableAscii(text)) return text.trim();
  return text
    .replace(SURROGATES, '$1')
    .replace(LINE_BREAKS_AND_TABS, ' ')
    .replace(CONTROL_CHARACTERS, '')
    .normalize('NFC')
    .trim();
}
