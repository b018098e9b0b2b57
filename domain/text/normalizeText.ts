import { isPrintableAscii } from './isPrintableAscii';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

// Letters that neither toLowerCase nor Unicode decomposition folds.
const LETTER_FOLDS: Record<string, string> = { ß: 'ss', ς: 'σ', ø: 'o', ł: 'l', đ: 'd' };

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßςøłđ]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/[ァ-ヶヽ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .normalize('NFC');
}

/**
 * Returns the form of `text` that inference and search compare: NFKC, lower case, katakana as
 * hiragana, Latin letters without accents, and single spaces. Kana voicing marks are kept.
 */
export function normalizeText(text: string): string {
  const foldedText = isPrintableAscii(text) ? text.toLowerCase() : foldUnicode(text);
  return foldedText.replace(/\s+/g, ' ').trim();
}
