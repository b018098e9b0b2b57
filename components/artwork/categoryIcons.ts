import type { IconNode, LucideIcon } from 'lucide-react-native';
import Armchair, { __iconNode as armchairNode } from 'lucide-react-native/icons/armchair';
import BookOpen, { __iconNode as bookOpenNode } from 'lucide-react-native/icons/book-open';
import CookingPot, { __iconNode as cookingPotNode } from 'lucide-react-native/icons/cooking-pot';
import FileImage, { __iconNode as fileImageNode } from 'lucide-react-native/icons/file-image';
import Footprints, { __iconNode as footprintsNode } from 'lucide-react-native/icons/footprints';
import Headphones, { __iconNode as headphonesNode } from 'lucide-react-native/icons/headphones';
import Lamp, { __iconNode as lampNode } from 'lucide-react-native/icons/lamp';
import Package, { __iconNode as packageNode } from 'lucide-react-native/icons/package';
import PenTool, { __iconNode as penToolNode } from 'lucide-react-native/icons/pen-tool';
import Puzzle, { __iconNode as puzzleNode } from 'lucide-react-native/icons/puzzle';
import Shirt, { __iconNode as shirtNode } from 'lucide-react-native/icons/shirt';
import SoapDispenserDroplet, {
  __iconNode as soapDispenserDropletNode,
} from 'lucide-react-native/icons/soap-dispenser-droplet';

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

/** The SVG elements of the same icons, for the printed catalogue. */
export const CATEGORY_ICON_NODES: Record<Category, IconNode> = {
  clothing: shirtNode,
  shoes: footprintsNode,
  electronics: headphonesNode,
  books: bookOpenNode,
  kitchen: cookingPotNode,
  furniture: armchairNode,
  toys: puzzleNode,
  beauty: soapDispenserDropletNode,
  stationery: penToolNode,
  decor: lampNode,
  digital: fileImageNode,
  other: packageNode,
};
