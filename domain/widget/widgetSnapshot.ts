import type { Exhibit } from '@/domain/exhibits/exhibit';

/** What the widget shows. It is drawn without the app, possibly in a later year. */
export interface WidgetSnapshot {
  year: number;
  exhibitCount: number;
  latestExhibit: Pick<
    Exhibit,
    'number' | 'name' | 'category' | 'photoThumbnailFileName' | 'cutoutThumbnailFileName'
  > | null;
}
