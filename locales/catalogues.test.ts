import { CATALOGUES } from './catalogues';

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(catalogue) {
  return flattenMessages(catalogue)
    .map(([key]) => key)
    .sort();
}

// A singular form may spell out its count, so only the other forms are compared.
function mapPlaceholders(catalogue) {
  return Object.fromEntries(
    flattenMessages(catalogue)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, message]) => [key, [...new Set(message.match(/{{.+?}}|<\w+>/g))].sort()]),
  );
}

describe('catalogues', () => {
  it('gives Spanish the same keys as English', () => {
    expect(listKeys(CATALOGUES.es)).toEqual(listKeys(CATALOGUES.en));
  });

  it.each(['ja', 'ko'])('gives %s the keys of English without singular forms', (language) => {
    const expectedKeys = listKeys(CATALOGUES.en).filter((key) => !key.endsWith('_one'));

    expect(listKeys(CATALOGUES[language])).toEqual(expectedKeys);
  });

  it.each(['es', 'ja', 'ko'])('gives %s the same placeholders as English', (language) => {
    expect(mapPlaceholders(CATALOGUES[language])).toEqual(mapPlaceholders(CATALOGUES.en));
  });

  // A 320-point screen fits 18 full-width characters of body text, and wraps the rest mid-word.
  it('keeps each line of a Japanese message with line breaks within 18 characters', () => {
    const lines = flattenMessages(CATALOGUES.ja)
      .filter(([, message]) => message.includes('\n'))
      .flatMap(([, message]) => message.split('\n'));

    expect(lines.filter((line) => line.replace(/[ -~]/g, '').length > 18)).toEqual([]);
  });

  it('has no empty message', () => {
    expect(flattenMessages(CATALOGUES).filter(([, message]) => message === '')).toEqual([]);
  });
});
