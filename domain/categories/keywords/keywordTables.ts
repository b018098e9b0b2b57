import type { Category } from '@/domain/categories/category';

/**
 * One language's keywords. Write them in the singular, unless only the plural names the item
 * ("shorts"). Case, accents, spaces, hyphens and the kana script do not affect matching.
 */
export interface KeywordTables {
  primary: Record<Category, readonly string[]>;
  /** Words that form a compound with any keyword and set its category, as in "toy blender". */
  modifiers: Partial<Record<Category, readonly string[]>>;
  /** Makers and vague words, which decide only when a name has no primary keyword. */
  fallback: Partial<Record<Category, readonly string[]>>;
  /** Words that contain a keyword by accident and cancel it, as "cast iron" does "iron". */
  ignored: readonly string[];
}
