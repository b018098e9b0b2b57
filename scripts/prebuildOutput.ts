import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'index.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'constants',
  'domain',
  'locales',
  'plugins',
  'targets',
  'widgets',
];

interface PrebuildOutput {
  readText: (relativePath: string) => string;
  /** Returns the first group of each match of the global `pattern`. */
  listMatches: (relativePath: string, pattern: RegExp) => string[];
  /** Returns the strings under each occurrence of `key`, whose value is a string or an array. */
  listPlistStrings: (relativePath: string, key: string) => string[];
}

function listFirstGroups(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, group = '']) => group);
}

/** Runs in a temporary copy, because prebuild writes into the project. */
export function runPrebuild(): PrebuildOutput {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], directory);

  const readText = (relativePath: string): string =>
    readFileSync(path.join(directory, relativePath), 'utf8');
  return {
    readText,
    listMatches: (relativePath, pattern) => listFirstGroups(readText(relativePath), pattern),
    listPlistStrings(relativePath, key) {
      const valuePattern = new RegExp(`<key>${key}</key>\\s*(<(array|string)>.*?</\\2>)`, 'gs');
      const values = listFirstGroups(readText(relativePath), valuePattern);
      return listFirstGroups(values.join(''), /<string>(.*?)<\/string>/g);
    },
  };
}
