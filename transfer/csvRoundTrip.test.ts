import fc from 'fast-check';

import { CATEGORIES } from '@/domain/categories/category';
import { formatCsvHeader, formatCsvRows } from '@/domain/csv/formatCsv';
import { addDays } from '@/domain/dates/calendarDate';
import { DISPOSAL_METHODS, EXHIBIT_KINDS, REASON_CODES } from '@/domain/exhibits/exhibit';
import { cleanText } from '@/domain/text/cleanText';
import { buildExhibit } from '@/test/support/factories';
import { analyzeCsvText } from '@/test/support/transfer';

function formatCsv(exhibits, localeTag) {
  const locale = { language: localeTag.slice(0, 2), localeTag };
  return formatCsvHeader(locale) + formatCsvRows(exhibits, locale);
}

const textUnit = fc.oneof(
  fc.constantFrom(...`"',; =+-@＝1.añ服옷🧥`),
  fc.string({ unit: 'grapheme', maxLength: 1 }),
);
const textArbitrary = fc
  .string({ unit: textUnit, minLength: 1, maxLength: 12 })
  .map(cleanText)
  .filter(Boolean);
const localeArbitrary = fc.constantFrom('en-US', 'en-DE', 'es-ES', 'es-MX', 'ja-JP', 'ko-KR');

function createDateArbitrary(firstDate) {
  return fc.nat(3000).map((dayCount) => addDays(firstDate, dayCount));
}

const exhibitArbitrary = fc
  .record({
    id: fc.uuid({ version: 4 }),
    name: fc.oneof(textArbitrary, fc.constant('')),
    title: textArbitrary,
    kind: fc.constantFrom(...EXHIBIT_KINDS),
    category: fc.constantFrom(...CATEGORIES),
    reasonCode: fc.constantFrom(...REASON_CODES),
    reasonText: fc.option(textArbitrary),
    disposalMethod: fc.option(fc.constantFrom(...DISPOSAL_METHODS)),
    priceMinor: fc.option(fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: 9_999_999_999 }))),
    priceCurrency: fc.constantFrom('USD', 'EUR', 'JPY', 'KRW', 'KWD'),
    boughtAt: fc.option(createDateArbitrary('1990-01-01')),
    lastUsedAt: fc.option(createDateArbitrary('2000-01-01')),
    letGoAt: createDateArbitrary('2010-01-01'),
    review: fc.record({ answer: fc.constantFrom(null, 'no_regret', 'some_regret') }),
  })
  .map((exhibit) => (exhibit.priceMinor === null ? { ...exhibit, priceCurrency: null } : exhibit));

describe('the exported CSV', () => {
  it('gives back every value, whichever locales write and read it', async () => {
    const exhibitsArbitrary = fc.uniqueArray(exhibitArbitrary, {
      minLength: 1,
      maxLength: 5,
      selector: ({ id }) => id,
    });

    await fc.assert(
      fc.asyncProperty(
        exhibitsArbitrary,
        localeArbitrary,
        localeArbitrary,
        async (exhibits, exportLocaleTag, localeTag) => {
          const analysis = await analyzeCsvText(formatCsv(exhibits, exportLocaleTag), {
            localeTag,
          });

          expect(analysis.exhibits).toMatchObject(
            exhibits.toSorted((left, right) => left.letGoAt.localeCompare(right.letGoAt)),
          );
        },
      ),
      { seed: 7, numRuns: 200 },
    );
  });

  it.each([
    ['en-US', '\ufeffNo.,Name,', ',12.50,EUR,'],
    ['es-ES', '\ufeffN.º;Nombre;', ';12,50;EUR;'],
    ['es-MX', '\ufeffN.º,Nombre,', ',12.50,EUR,'],
    ['ja-JP', '\ufeff番号,名前,', ',12.50,EUR,'],
    ['ko-KR', '\ufeff번호,이름,', ',12.50,EUR,'],
  ])('follows the conventions of Excel in %s', (localeTag, expectedHeader, expectedPrice) => {
    const lines = formatCsv(
      [buildExhibit({ priceMinor: 1250, priceCurrency: 'EUR' })],
      localeTag,
    ).split('\r\n');

    expect(lines).toEqual([
      expect.stringContaining(expectedHeader),
      expect.stringContaining(expectedPrice),
      '',
    ]);
  });

  it.each([
    ['=1+1', `"'=1+1"`],
    ['+44 phone', `"'+44 phone"`],
    ['-5 boots', `"'-5 boots"`],
    ['@home', `"'@home"`],
  ])('keeps the name %s as text', (name, expectedCell) => {
    expect(formatCsv([buildExhibit({ name })], 'en-US')).toContain(`\r\n1,${expectedCell},`);
  });
});
