import { CATEGORIES, type Category } from '@/domain/categories/category';
import { ENGLISH_KEYWORDS } from '@/domain/categories/keywords/en';
import { SPANISH_KEYWORDS } from '@/domain/categories/keywords/es';
import { JAPANESE_KEYWORDS } from '@/domain/categories/keywords/ja';
import type { KeywordTables } from '@/domain/categories/keywords/keywordTables';
import { KOREAN_KEYWORDS } from '@/domain/categories/keywords/ko';
import { normalizeText } from '@/domain/text/normalizeText';

export interface KeywordGroup {
  language: string;
  /** Null for ignored words. */
  category: Category | null;
  table: keyof KeywordTables;
  keywords: readonly string[];
}

// English is last so that a word shared with Spanish, such as "sofa", is indexed as English.
const TABLES_BY_LANGUAGE = {
  ko: KOREAN_KEYWORDS,
  ja: JAPANESE_KEYWORDS,
  es: SPANISH_KEYWORDS,
  en: ENGLISH_KEYWORDS,
};

let cachedIndex: Map<string, KeywordGroup> | undefined;

export function listKeywordGroups(): KeywordGroup[] {
  const groups: KeywordGroup[] = [];
  for (const [language, tables] of Object.entries(TABLES_BY_LANGUAGE)) {
    groups.push({ language, category: null, table: 'ignored', keywords: tables.ignored });
    for (const table of ['primary', 'modifiers', 'fallback'] as const) {
      for (const category of CATEGORIES) {
        groups.push({ language, category, table, keywords: tables[table][category] ?? [] });
      }
    }
  }
  return groups;
}

/** Returns each keyword normalized and without separators, so "T-shirt" also matches "tshirt". */
export function getIndexKeys(keywords: readonly string[]): string[] {
  // One normalizeText call per list, because String.normalize is a platform call on Hermes.
  const joinedKeys = normalizeText(keywords.join('|')).replace(/[ '&.-]/g, '');
  return joinedKeys.match(/[^|]+/g) ?? [];
}

function buildKeywordIndex(): Map<string, KeywordGroup> {
  const index = new Map<string, KeywordGroup>();
  for (const group of listKeywordGroups()) {
    for (const key of getIndexKeys(group.keywords)) index.set(key, group);
  }
  return index;
}

/** Builds the index on first use, which keeps it out of the app's startup. */
export function getKeywordIndex(): ReadonlyMap<string, KeywordGroup> {
  cachedIndex ??= buildKeywordIndex();
  return cachedIndex;
}
