import type { LucideIconData } from 'lucide-react-native';
import { __iconData as furniture } from 'lucide-react-native/icons/armchair';
import { __iconData as books } from 'lucide-react-native/icons/book-open';
import { __iconData as kitchen } from 'lucide-react-native/icons/cooking-pot';
import { __iconData as digital } from 'lucide-react-native/icons/file-image';
import { __iconData as shoes } from 'lucide-react-native/icons/footprints';
import { __iconData as electronics } from 'lucide-react-native/icons/headphones';
import { __iconData as decor } from 'lucide-react-native/icons/lamp';
import { __iconData as other } from 'lucide-react-native/icons/package';
import { __iconData as stationery } from 'lucide-react-native/icons/pen-tool';
import { __iconData as toys } from 'lucide-react-native/icons/puzzle';
import { __iconData as clothing } from 'lucide-react-native/icons/shirt';
import { __iconData as beauty } from 'lucide-react-native/icons/soap-dispenser-droplet';

import type { Category } from '@/domain/categories/category';

const ICON_DATA: Record<Category, LucideIconData> = {
  clothing,
  shoes,
  electronics,
  books,
  kitchen,
  furniture,
  toys,
  beauty,
  stationery,
  decor,
  digital,
  other,
};

export function createCategoryIconMarkup(category: Category): string {
  return ICON_DATA[category].node
    .map(([tagName, attributes]) => {
      const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
      return `<${tagName} ${pairs.join(' ')}/>`;
    })
    .join('');
}
