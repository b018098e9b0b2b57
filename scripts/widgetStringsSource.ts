import path from 'node:path';

import { CATALOGUES } from '../locales/catalogues';

export const WIDGET_STRINGS_PATH = path.join(
  __dirname,
  '../targets/widget/WidgetStrings.generated.swift',
);

// In the order of the properties of `WidgetStrings`, which its Swift initializer requires.
const PLAIN_KEYS = ['quickAdd', 'description', 'latestLabel', 'emptyLabel', 'emptyName'];
const PLURAL_KEYS = ['countCaption', 'countSummary'];

function createLanguageSource(language: string, messages: Record<string, string>): string {
  // A JSON string without control characters is also a Swift string literal.
  const plainArguments = PLAIN_KEYS.map((key) => `${key}: ${JSON.stringify(messages[key])}`);
  const pluralArguments = PLURAL_KEYS.map((key) => {
    const other = messages[`${key}_other`];
    const one = messages[`${key}_one`] ?? other;
    return `${key}: PluralString(one: ${JSON.stringify(one)}, other: ${JSON.stringify(other)})`;
  });
  const argumentList = [...plainArguments, ...pluralArguments].join(',\n    ');
  return `  static let ${language} = WidgetStrings(\n    ${argumentList}\n  )\n`;
}

export function createWidgetStringsSource(): string {
  const languages = Object.keys(CATALOGUES).map((language) => `"${language}": ${language}`);
  return [
    '// Generated from the locale files by `npm run generate:widget`. Do not edit.\n',
    'extension WidgetStrings {',
    ...Object.entries(CATALOGUES).map(([language, { widget }]) =>
      createLanguageSource(language, widget),
    ),
    `  static let byLanguage: [String: WidgetStrings] = [${languages.join(', ')}]`,
    '}\n',
  ].join('\n');
}
