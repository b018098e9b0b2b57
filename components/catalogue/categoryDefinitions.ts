import { CATEGORY_ICON_NODES } from '@/components/artwork/categoryIcons';
import { createMotifStrokes } from '@/constants/categoryMotifs';
import { CATEGORIES } from '@/domain/categories/category';

const MOTIF_SIZE = { width: 169, height: 156 };

/** Returns the template's view of each category's motif and icon, which all entries share. */
export function createCategoryDefinitions(): object[] {
  return CATEGORIES.map((category) => ({
    category,
    motif: { ...MOTIF_SIZE, strokes: createMotifStrokes(category, MOTIF_SIZE) },
    iconElements: CATEGORY_ICON_NODES[category].map(([tagName, attributes]) => ({
      tagName,
      attributes: Object.entries<unknown>(attributes).map(([name, value]) => ({ name, value })),
    })),
  }));
}
