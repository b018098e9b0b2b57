import type { TFunction } from 'i18next';
import Mustache from 'mustache';

import { selectEnclosure } from '@/components/artwork/enclosures';
import { CATEGORY_COLORS } from '@/constants/theme';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { padExhibitNumber } from '@/domain/exhibits/exhibitNumber';
import { getUsedDayCount } from '@/domain/exhibits/lifecycle';
import { splitTitle, type TitleParts } from '@/domain/exhibits/title';
import type { CatalogueContent, IllustratedExhibit } from '@/domain/yearInReview/catalogue';
import type { Locale } from '@/hooks/useLocale';
import { splitIntoBatches } from '@/lib/splitIntoBatches';

import { CATALOGUE_STYLES } from './catalogueStyles';
import { CATALOGUE_TEMPLATE } from './catalogueTemplate';
import { createCategoryDefinitions } from './categoryDefinitions';

const ENTRIES_PER_PAGE = { grid: 9, list: 80 };
const LONG_TITLE_LENGTH = 48;
const FIRST_PAGE_NUMBER = 2;

interface CatalogueOptions {
  year: number;
  isAmountIncluded: boolean;
  locale: Locale;
  t: TFunction<['common', 'yearInReview']>;
}

interface Entry extends TitleParts {
  number: string;
  date: string;
  isTitleLong: boolean;
  facts: string;
}

function formatFacts(exhibit: Exhibit, { isAmountIncluded, locale, t }: CatalogueOptions): string {
  const { category, disposalMethod, priceMinor, priceCurrency } = exhibit;
  const usedDayCount = getUsedDayCount(exhibit);
  const facts: string[] = [t(`categories.${category}`)];
  if (usedDayCount !== null) facts.push(t('usedForDays', { count: usedDayCount }));
  if (isAmountIncluded && priceMinor !== null && priceCurrency !== null) {
    facts.push(locale.formatTotal(priceMinor, priceCurrency));
  }
  if (disposalMethod !== null) facts.push(t(`disposalMethods.${disposalMethod}`));
  return facts.join(' · ');
}

function createEntry(exhibit: Exhibit, options: CatalogueOptions): Entry {
  return {
    ...splitTitle(exhibit),
    isTitleLong: exhibit.title.length > LONG_TITLE_LENGTH,
    number: options.t('exhibitNumber', { number: padExhibitNumber(exhibit.number) }),
    date: options.locale.formatMonthAndDay(exhibit.letGoAt),
    facts: formatFacts(exhibit, options),
  };
}

function createPicture({ exhibit: { category, number }, image }: IllustratedExhibit): object {
  if (image !== null) return { [image.type]: image };
  return {
    artwork: {
      category,
      enclosure: selectEnclosure(number).name,
      ...CATEGORY_COLORS.light[category],
    },
  };
}

function paginateEntries(
  allEntries: Entry[],
  layout: keyof typeof ENTRIES_PER_PAGE,
  heading: string,
): object[] {
  return splitIntoBatches(allEntries, ENTRIES_PER_PAGE[layout]).map((entries) => {
    const boundaryDates = new Set([entries.at(0)?.date, entries.at(-1)?.date]);
    return { layout, heading, entries, dateRange: [...boundaryDates].join(' – ') };
  });
}

export function renderCatalogueHtml(content: CatalogueContent, options: CatalogueOptions): string {
  const { year, locale, t } = options;
  const title = t('yearInReview:catalogue.title', { year });
  const illustratedEntries = content.illustratedExhibits.map((illustratedExhibit) => ({
    ...createEntry(illustratedExhibit.exhibit, options),
    ...createPicture(illustratedExhibit),
  }));
  const listedEntries = content.listedExhibits.map((exhibit) => createEntry(exhibit, options));
  const pages = [
    ...paginateEntries(illustratedEntries, 'grid', title),
    ...paginateEntries(listedEntries, 'list', t('yearInReview:catalogue.listTitle')),
  ];

  return Mustache.render(CATALOGUE_TEMPLATE, {
    appName: t('appName'),
    title,
    language: locale.language,
    styles: CATALOGUE_STYLES,
    fonts: content.fonts,
    coverBase64: content.coverBase64,
    categories: createCategoryDefinitions(),
    pages: pages.map((page, index) => ({ ...page, pageNumber: FIRST_PAGE_NUMBER + index })),
  });
}
