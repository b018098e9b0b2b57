import type { Category } from '@/domain/categories/category';

import type { ExhibitFields, ReasonCode } from './exhibit';

type UsageVerb = 'worn' | 'read' | 'opened' | 'used';

/** The wording of generated titles in one language. */
export interface TitlePhrases {
  untitled: string;
  separator: string;
  neverUsed: Record<UsageVerb, string>;
  hardlyUsed: Record<UsageVerb, string>;
  reasons: Record<Exclude<ReasonCode, 'never_used'>, string>;
}

type TitleSource = Pick<
  ExhibitFields,
  'name' | 'category' | 'reasonCode' | 'reasonText' | 'lastUsedAt'
>;

const USAGE_VERBS: Partial<Record<Category, UsageVerb>> = {
  clothing: 'worn',
  shoes: 'worn',
  books: 'read',
  digital: 'opened',
};

function getReasonPhrase(source: TitleSource, phrases: TitlePhrases): string {
  if (source.reasonCode === 'never_used') {
    const usagePhrases = source.lastUsedAt === null ? phrases.neverUsed : phrases.hardlyUsed;
    return usagePhrases[USAGE_VERBS[source.category] ?? 'used'];
  }
  if (source.reasonCode === 'other' && source.reasonText) return source.reasonText;
  return phrases.reasons[source.reasonCode];
}

export function generateTitle(source: TitleSource, phrases: TitlePhrases): string {
  return `${source.name || phrases.untitled}${phrases.separator}${getReasonPhrase(source, phrases)}`;
}

/** Keeps the title of `previous`, which may be in another language, while it says the same. */
export function regenerateTitle(
  source: TitleSource,
  phrases: TitlePhrases,
  previous?: ExhibitFields,
): string {
  const title = generateTitle(source, phrases);
  if (!previous || previous.isTitleEdited) return title;
  return title === generateTitle(previous, phrases) ? previous.title : title;
}

/** A title is `heading + suffix`; the suffix keeps its leading space. */
export interface TitleParts {
  heading: string;
  suffix: string;
}

const SEPARATOR_PATTERN = /[,、]/;

/** Splits a title after the name and its comma. Any other title is all heading. */
export function splitTitle({
  title,
  name,
  isTitleEdited,
}: Pick<ExhibitFields, 'title' | 'name' | 'isTitleEdited'>): TitleParts {
  const isUntitled = name === '' && !isTitleEdited;
  const nameLength = isUntitled ? title.search(SEPARATOR_PATTERN) : name.length;
  if (nameLength <= 0 || !title.startsWith(name)) return { heading: title, suffix: '' };

  const nextCharacter = title.charAt(nameLength);
  const hasSeparator = SEPARATOR_PATTERN.test(nextCharacter);
  if (!hasSeparator && nextCharacter !== ' ') return { heading: title, suffix: '' };

  const headingLength = hasSeparator ? nameLength + 1 : nameLength;
  return { heading: title.slice(0, headingLength), suffix: title.slice(headingLength) };
}
