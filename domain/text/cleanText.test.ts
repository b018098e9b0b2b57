import fc from 'fast-check';

import { cleanText } from '@/domain/text/cleanText';

it.each([
  ['trims', '\u3000 Mug ', 'Mug'],
  ['composes to NFC', 'Cafe\u0301', 'Caf\u00e9'],
  ['keeps compatibility characters', 'ﾏｸﾞ ２', 'ﾏｸﾞ ２'],
  ['removes control characters', 'M\u0000u\u001bg\u007f\u009f', 'Mug'],
  ['removes unpaired surrogates', '\udc00Mug\ud83e', 'Mug'],
  ['does not pair surrogates across a removed character', '\ud83e\u0000\uddf8', ''],
  ['replaces each run of line breaks and tabs with a space', 'a\r\n\r\nb\tc\u2028d', 'a b c d'],
  ['keeps emoji sequences', '👩🏽‍💻 ❤️ 🇯🇵', '👩🏽‍💻 ❤️ 🇯🇵'],
])('%s', (_description, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

it('returns text that survives UTF-8 encoding for any code units', () => {
  const codeUnit = fc.oneof(fc.nat(0xffff), fc.integer({ min: 0xd800, max: 0xdfff }));

  fc.assert(
    fc.property(fc.array(codeUnit), (codeUnits) => {
      const text = cleanText(String.fromCharCode(...codeUnits));

      expect(Buffer.from(text).toString()).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});
