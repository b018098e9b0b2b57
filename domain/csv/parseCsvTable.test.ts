import { parseCsvTable } from './parseCsvTable';

describe('parseCsvTable', () => {
  it.each([
    ['commas', 'Name,Price\n"Lamp, brass","12,50"\n'],
    ['semicolons', 'Name;Price\nLamp, brass;12,50\n'],
    ['tabs', 'Name\tPrice\nLamp, brass\t12,50'],
    ['CRLF', 'Name;Price\r\nLamp, brass;12,50\r\n'],
    ['CR', 'Name;Price\rLamp, brass;12,50\r'],
    ['empty rows', '\nName;Price\n;\n  \nLamp, brass;12,50\n;;\n\n'],
    ['a title', 'My things, 2024\nSaved;2024-03-09\n\nName;Price\nLamp, brass;12,50\n'],
    ['a code fence', '```csv\nName;Price\nLamp, brass;12,50\n```'],
    ['a sep= line', 'sep=;\nName;Price\nLamp, brass;12,50\n'],
    ['spaces after delimiters', 'Name, Price\n"Lamp, brass", "12,50"\n'],
    ['a line break in a cell', 'Name;Price\n"Lamp,\nbrass";12,50\n'],
  ])('reads a file with %s', (_variant, text) => {
    expect(parseCsvTable(text).rows.map(({ cells }) => cells)).toEqual([
      ['Name', 'Price'],
      ['Lamp, brass', '12,50'],
    ]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = parseCsvTable('My list\n\nName,Note\nLamp,"two\nlines"\n\nMug,\n');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 4, 6]);
  });

  it('keeps the comma in a one-column list', () => {
    expect(parseCsvTable('Mug\nLamp, brass\nScarf\n').rows[1].cells).toEqual(['Lamp, brass']);
  });

  it('keeps every row of a file without a known header', () => {
    expect(parseCsvTable('Mug,,\nLamp,12,2024-03-09\nScarf,5,2024-03-10\n').rows).toHaveLength(3);
  });

  it('accepts 50,000 rows', () => {
    expect(parseCsvTable(`Name\n${'Mug\n'.repeat(50_000)}`).rows).toHaveLength(50_001);
  });

  it.each([
    ['no text', { code: 'emptyFile' }, ''],
    ['only a header', { code: 'emptyFile' }, 'Name,Price\n'],
    [
      'an unclosed quote',
      { code: 'invalidQuotes', rowNumber: 3 },
      'Name,Price\nMug,1\n"Lamp,2\nScarf,3\n',
    ],
    ['50,001 rows', { code: 'tooManyRows' }, `Name\n${'Mug\n'.repeat(50_001)}`],
    ['201 columns', { code: 'tooManyColumns' }, `Name${',x'.repeat(200)}\nMug\n`],
  ])('refuses a file with %s', (_variant, expectedError, text) => {
    expect(() => parseCsvTable(text)).toThrow(expect.objectContaining(expectedError));
  });
});
