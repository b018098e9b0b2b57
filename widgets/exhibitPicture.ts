import type { ColorScheme } from '@/constants/theme';
import type { WidgetExhibit } from '@/domain/widget/widgetSnapshot';

import { createCategoryIconMarkup } from './categoryIconMarkup';
import { createBellJarSvg, createPedestalSvg, createPhotoSvg, type Size } from './widgetArtwork';

/** `imageUri` is the exhibit's media as a data URI, or null when the device has no such file. */
export function createExhibitSvg(
  exhibit: WidgetExhibit | null,
  imageUri: string | null,
  size: Size,
  colorScheme: ColorScheme,
): string {
  if (!exhibit) return createBellJarSvg(size, 'other', colorScheme);

  const { category, media } = exhibit;
  if (!media || !imageUri) {
    return createBellJarSvg(size, category, colorScheme, createCategoryIconMarkup(category));
  }
  return media.type === 'cutout'
    ? createPedestalSvg(size, imageUri)
    : createPhotoSvg(size, imageUri);
}
