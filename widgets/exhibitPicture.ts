import { CATEGORY_ICON_NODES } from '@/components/artwork/categoryIcons';
import type { ColorScheme } from '@/constants/theme';
import type { Category } from '@/domain/categories/category';
import type { Size } from '@/domain/geometry/size';
import type { WidgetExhibit } from '@/domain/widget/widgetSnapshot';

import { createBellJarSvg, createPedestalSvg, createPhotoSvg } from './widgetArtwork';

function createCategoryIconMarkup(category: Category): string {
  return CATEGORY_ICON_NODES[category]
    .map(([tagName, attributes]) => {
      const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
      return `<${tagName} ${pairs.join(' ')}/>`;
    })
    .join('');
}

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
