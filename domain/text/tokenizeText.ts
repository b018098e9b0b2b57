import { normalizeText } from '@/domain/text/normalizeText';

const SCRIPT_RUNS =
  /[ぁ-ゟ][ぁ-ゟー]*|[ァ-ヺー-ヾ]+|[々㐀-鿿]+|[가-힣]+|\p{N}+|(?:(?![々-힣])\p{L}\p{M}*)+/gu;

/**
 * Splits `text` into normalized tokens at spaces, punctuation and script changes. Pass the text as
 * typed: `normalizeText` erases the boundary between katakana and hiragana.
 */
export function tokenizeText(text: string): string[] {
  const runs = text.normalize('NFKC').replace(/['’]/g, '').match(SCRIPT_RUNS) ?? [];
  return runs.map(normalizeText);
}
