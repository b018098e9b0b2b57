import type { Database } from '@/database/database';
import { addDays, type CalendarDate } from '@/domain/dates/calendarDate';
import type { EditContext } from '@/domain/edits/editContext';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import { type Language, LANGUAGES } from '@/domain/locale/locale';
import { addExhibits } from '@/repositories/exhibitWriteRepository';
import { storePhoto } from '@/repositories/mediaFileRepository';
import { requestPedestals } from '@/repositories/pedestalRepository';
import { getSettings } from '@/repositories/settingsRepository';
import type { Services } from '@/services/services';

import { SAMPLE_ITEMS, type SampleItem } from './sampleItems';
import { loadSamplePhotoUri } from './samplePhotos';

interface SampleLocale {
  language: Language;
  currencyCode: string;
  today: CalendarDate;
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
    kind: item.left === 'deleted' ? 'file' : 'object',
    editedCategory: null,
    reasonCode: item.reasonCode,
    reasonText: null,
    disposalMethod: item.left ?? null,
    priceMinor: item.dollars ? item.dollars * minorUnitsPerDollar : null,
    priceCurrency: item.dollars ? currencyCode : null,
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
    if (item.isOnPedestal) requestPedestals(database, { exhibitIds: [id] });
  }
}
