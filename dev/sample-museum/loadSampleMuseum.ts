import type { Database } from '@/database/database';
import { addDays, type CalendarDate } from '@/domain/dates/calendarDate';
import type { EditContext } from '@/domain/edits/editContext';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import { type Language, LANGUAGES } from '@/domain/locale/locale';
import { REVIEW_DELAY_DAYS, type ReviewResponse } from '@/domain/reviews/review';
import { addExhibits } from '@/repositories/exhibitWriteRepository';
import { storePhoto } from '@/repositories/mediaFileRepository';
import { requestPedestals } from '@/repositories/pedestalRepository';
import { respondToReviews } from '@/repositories/reviewRepository';
import { getSettings } from '@/repositories/settingsRepository';
import type { Services } from '@/services/services';

import { SAMPLE_ITEMS, type SampleItem } from './sampleItems';
import { loadSamplePhotoUri } from './samplePhotos';

interface SampleLocale {
  language: Language;
  currencyCode: string;
  today: CalendarDate;
}

/** By English name; null leaves the review open. Every other past review has no regrets. */
const SAMPLE_RESPONSES: Partial<Record<string, ReviewResponse | null>> = {
  'Reading chair': 'some_regret',
  'Denim jacket': 'some_regret',
  'Teddy bear': 'some_regret',
  'Wall clock': 'skip',
  'Glass vase': null,
  Blender: null,
};

function getSampleResponse({
  names: [englishName],
  daysAgo: [letGoDaysAgo],
}: SampleItem): ReviewResponse | null {
  if (letGoDaysAgo < REVIEW_DELAY_DAYS) return null;
  const response = SAMPLE_RESPONSES[englishName];
  return response === undefined ? 'no_regret' : response;
}

function toSampleInput(
  item: SampleItem,
  { language, currencyCode, today }: SampleLocale,
): Omit<ExhibitInput, 'photoRemoteId'> {
  const [letGoDaysAgo, boughtDaysAgo, lastUsedDaysAgo] = item.daysAgo;
  const minorUnitsPerDollar = currencyCode === 'KRW' ? 1000 : 100;
  return {
    name: item.names[LANGUAGES.indexOf(language)] ?? '',
    editedTitle: null,
    kind: item.disposalMethod === 'deleted' ? 'file' : 'object',
    editedCategory: null,
    reasonCode: item.reasonCode,
    reasonText: null,
    disposalMethod: item.disposalMethod ?? null,
    priceMinor: item.priceUsd ? item.priceUsd * minorUnitsPerDollar : null,
    priceCurrency: item.priceUsd ? currencyCode : null,
    boughtAt: boughtDaysAgo ? addDays(today, -boughtDaysAgo) : null,
    lastUsedAt: lastUsedDaysAgo ? addDays(today, -lastUsedDaysAgo) : null,
    letGoAt: addDays(today, -letGoDaysAgo),
  };
}

/** Adds the sample exhibits as if each had been captured on the day it was let go. */
export async function loadSampleMuseum(
  database: Database,
  { services, language }: { services: Services; language: Language },
  context: EditContext,
): Promise<void> {
  const locale = {
    language,
    currencyCode: getSettings(database).displayCurrency,
    today: context.today,
  };

  for (const item of SAMPLE_ITEMS) {
    const photoRemoteId = item.photo
      ? await storePhoto(services, await loadSamplePhotoUri(item.photo))
      : null;
    const input = { ...toSampleInput(item, locale), photoRemoteId };
    const id = services.crypto.createUuid();

    addExhibits(database, [{ id, input }], { ...context, today: input.letGoAt });
    if (item.isOnPedestal) {
      requestPedestals(database, { exhibitIds: [id], region: item.pedestalRegion });
    }

    const response = getSampleResponse(item);
    if (response) respondToReviews(database, { reviewIds: [id], response }, context);
  }
}
