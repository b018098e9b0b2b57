import { tokenizeText } from '@/domain/text/tokenizeText';

it.each([
  ['splits at punctuation', 'T-shirt, (blue)', ['t', 'shirt', 'blue']],
  ['keeps a possessive in one token', 'Mom’s mug', ['moms', 'mug']],
  ['keeps an accented word in one token', 'Sarte\u0301n pequeña', ['sarten', 'pequena']],
  ['separates digits from letters', 'iPhone12', ['iphone', '12']],
  ['splits at Japanese script changes', '母にもらったマグ', ['母', 'にもらった', 'まぐ']],
  ['keeps half-width marks in their token', 'Ｔｼｬﾂ・ｼﾞｰﾝｽﾞ', ['t', 'しゃつ', 'じーんず']],
  ['separates Hangul from Latin', 'USB케이블 두개', ['usb', '케이블', '두개']],
  ['returns no token for symbols', ' 🧸?! ', []],
])('%s', (_description, text, expected) => {
  expect(tokenizeText(text)).toEqual(expected);
});
