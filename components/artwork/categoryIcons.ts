import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BookOpen from 'lucide-react-native/icons/book-open';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import FileImage from 'lucide-react-native/icons/file-image';
import Footprints from 'lucide-react-native/icons/footprints';
import Headphones from 'lucide-react-native/icons/headphones';
import Lamp from 'lucide-react-native/icons/lamp';
import Package from 'lucide-react-native/icons/package';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Shirt from 'lucide-react-native/icons/shirt';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';

import type { Category } from '@/domain/categories/category';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  clothing: Shirt,
  shoes: Footprints,
  electronics: Headphones,
  books: BookOpen,
  kitchen: CookingPot,
  furniture: Armchair,
  toys: Puzzle,
  beauty: SoapDispenserDroplet,
  stationery: PenTool,
  decor: Lamp,
  digital: FileImage,
  other: Package,
};
