import { normalizeText } from '@/domain/text/normalizeText';

it.each([
  ['folds case', 'Wool SWEATER', 'wool sweater'],
  ['folds the sharp s', 'Straße', 'strasse'],
  ['removes Latin accents', 'Cojín pequeño', 'cojin pequeno'],
  ['removes decomposed Latin accents', 'Cafe\u0301', 'cafe'],
  ['folds full-width letters', 'ＵＳＢ２', 'usb2'],
  ['folds katakana to hiragana', 'セーター', 'せーたー'],
  ['composes half-width katakana', 'ﾊﾞｯｸﾞ', 'ばっぐ'],
  ['keeps kana voicing marks', 'バッグ パック', 'ばっぐ ぱっく'],
  ['composes Hangul', '청바지'.normalize('NFD'), '청바지'],
  ['keeps accents of other scripts', 'Йогурт', 'йогурт'],
  ['collapses whitespace', ' old\u3000\u00a0mug\n', 'old mug'],
])('%s', (_description, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
