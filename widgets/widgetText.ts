import { padExhibitNumber } from '@/domain/exhibits/exhibitNumber';
import type { WidgetSnapshot } from '@/domain/widget/widgetSnapshot';
import { createI18n } from '@/lib/i18n';

export interface WidgetText {
  count: string;
  countCaption: string;
  /** The count and its caption as one phrase, for screen readers. */
  countSummary: string;
  quickAdd: string;
  latestLabel: string;
  latestName: string;
}

export function formatWidgetText(snapshot: WidgetSnapshot, localeTag: string): WidgetText {
  const t = createI18n(localeTag).getFixedT(null, 'widget');
  const { year, exhibitCount: count, latestExhibit } = snapshot;
  return {
    count: count.toLocaleString(localeTag),
    countCaption: t('countCaption', { count, year }),
    countSummary: t('countSummary', { count, year }),
    quickAdd: t('quickAdd'),
    latestLabel: latestExhibit
      ? t('latestLabel', { number: padExhibitNumber(latestExhibit.number) })
      : t('emptyLabel'),
    latestName: latestExhibit?.name ?? t('emptyName'),
  };
}
