import { readFileSync } from 'node:fs';

import { createWidgetStringsSource, WIDGET_STRINGS_PATH } from './widgetStringsSource';

const committedSource = readFileSync(WIDGET_STRINGS_PATH, 'utf8');

describe('iOS widget strings', () => {
  it('equal the output of `npm run generate:widget`', () => {
    expect(committedSource).toBe(createWidgetStringsSource());
  });

  it.each([
    'quickAdd: "Añadir"',
    'latestLabel: "Última · N.º {{number}}"',
    'countCaption: PluralString(one: "pieza en {{year}}", other: "piezas en {{year}}")',
  ])('acceptance check 12: the Spanish table has %s', (expectedArgument) => {
    const [spanishTable] = committedSource.match(/static let es = .*?\n {2}\)/s);

    expect(spanishTable).toContain(expectedArgument);
  });

  it('use only the placeholders that WidgetStrings.swift replaces', () => {
    expect(new Set(committedSource.match(/{{.+?}}/g))).toEqual(
      new Set(['{{number}}', '{{year}}', '{{count, number}}']),
    );
  });
});
