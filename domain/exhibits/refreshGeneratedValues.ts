import { LANGUAGES } from '@/domain/locale/locale';
import { CATALOGUES } from '@/locales/catalogues';

import type { ExhibitRecord } from './exhibit';
import { resolveCategory } from './exhibitInput';
import { generateTitle, type TitlePhrases } from './title';

const TITLE_PHRASES: readonly TitlePhrases[] = LANGUAGES.map(
  (language) => CATALOGUES[language].titles,
);

function refreshCategory(record: ExhibitRecord): ExhibitRecord {
  const { name, kind, editedAt, isCategoryEdited } = record;
  const isSourceEdited = Math.max(editedAt.name, editedAt.kind) > editedAt.category;
  if (isCategoryEdited || !isSourceEdited) return record;
  return { ...record, category: resolveCategory({ name, kind, editedCategory: null }) };
}

function isTitleInLanguage({ title, reasonText }: ExhibitRecord, phrases: TitlePhrases): boolean {
  const endings = [phrases.neverUsed, phrases.hardlyUsed, phrases.reasons].flatMap((group) =>
    Object.values(group),
  );
  if (reasonText !== null) endings.push(reasonText);
  return endings.some((ending) => title.endsWith(phrases.separator + ending));
}

/** A title that ends in a replaced text of Other reveals no language, so it takes no phrase. */
function buildTitleWithoutPhrase({ name, title, reasonCode, reasonText }: ExhibitRecord): string {
  const separator = title.includes('、') ? '、' : ', ';
  const [previousHeading = title] = title.split(separator);
  const heading = name || previousHeading;
  return reasonCode === 'other' && reasonText ? heading + separator + reasonText : heading;
}

function refreshTitle(record: ExhibitRecord): ExhibitRecord {
  const isCurrent = TITLE_PHRASES.some(
    (phrases) => generateTitle(record, phrases) === record.title,
  );
  if (record.isTitleEdited || isCurrent) return record;
  const phrases = TITLE_PHRASES.find((candidate) => isTitleInLanguage(record, candidate));
  if (phrases) return { ...record, title: generateTitle(record, phrases) };
  const isReasonEdited = record.editedAt.reason > record.editedAt.title;
  return isReasonEdited ? { ...record, title: buildTitleWithoutPhrase(record) } : record;
}

/**
 * A merge can pair one device's name or reason with the title or category that another generated.
 * Every device derives the same correction from the merged `record`, so `editedAt` stays as it is.
 */
export function refreshGeneratedValues(record: ExhibitRecord): ExhibitRecord {
  return refreshTitle(refreshCategory(record));
}
