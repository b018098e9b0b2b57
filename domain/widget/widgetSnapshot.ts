import { z } from 'zod';

import { CATEGORIES } from '@/domain/categories/category';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { selectExhibitMedia } from '@/domain/exhibits/exhibitMedia';

/** targets/widget/WidgetSnapshot.swift decodes the same JSON. */
export const widgetSnapshotSchema = z.object({
  year: z.int(),
  exhibitCount: z.int(),
  latestExhibit: z
    .object({
      number: z.int(),
      name: z.string(),
      category: z.enum(CATEGORIES),
      media: z.object({ type: z.enum(['cutout', 'photo']), fileName: z.string() }).nullable(),
    })
    .nullable(),
});

/** What the widget shows. It is drawn without the app, possibly in a later year. */
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export type WidgetExhibit = NonNullable<WidgetSnapshot['latestExhibit']>;

export function toWidgetExhibit(exhibit: Exhibit): WidgetExhibit {
  const { cutoutThumbnailFileName, photoThumbnailFileName } = exhibit;
  return {
    number: exhibit.number,
    // An exhibit captured from a photo alone has no name.
    name: exhibit.name || exhibit.title,
    category: exhibit.category,
    // WidgetKit refuses to draw a widget that contains a full-size image.
    media: selectExhibitMedia({ cutoutThumbnailFileName, photoThumbnailFileName }, 'thumbnail'),
  };
}

/** `storedSnapshot` is null before the app's first launch, and outdated after New Year. */
export function resolveSnapshot(
  storedSnapshot: WidgetSnapshot | null,
  currentYear: number,
): WidgetSnapshot {
  return {
    year: currentYear,
    exhibitCount: storedSnapshot?.year === currentYear ? storedSnapshot.exhibitCount : 0,
    latestExhibit: storedSnapshot?.latestExhibit ?? null,
  };
}
