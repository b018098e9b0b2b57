import { CATEGORY_ICON_NODES } from '@/components/artwork/categoryIcons';
import { CATEGORY_MOTIFS, MOTIF_STROKE_WIDTH } from '@/constants/categoryMotifs';
import { CATEGORY_COLORS } from '@/constants/theme';
import { CATEGORIES } from '@/domain/categories/category';

/** Returns the template's view of each category's motif and icon, which all entries share. */
export function createCategoryDefinitions(): object[] {
  return CATEGORIES.map((category) => ({
    category,
    foreground: CATEGORY_COLORS.light[category].foreground,
    motif: CATEGORY_MOTIFS[category],
    // Mustache falls back to these two for a stroke that does not set them.
    strokeWidth: MOTIF_STROKE_WIDTH,
    opacity: 1,
    iconElements: CATEGORY_ICON_NODES[category].map(([tagName, attributes]) => ({
      tagName,
      attributes: Object.entries(attributes).map(([name, value]) => ({ name, value })),
    })),
  }));
}
