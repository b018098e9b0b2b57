import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Feather from 'lucide-react-native/icons/feather';
import Hash from 'lucide-react-native/icons/hash';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import Quote from 'lucide-react-native/icons/quote';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import Tag from 'lucide-react-native/icons/tag';
import Type from 'lucide-react-native/icons/type';

import type { CsvField } from '@/domain/csv/columnMapping';

export const FIELD_ICONS: Record<CsvField, LucideIcon> = {
  name: Type,
  reason: MessageCircle,
  letGoAt: Feather,
  boughtAt: ShoppingBag,
  lastUsedAt: Clock,
  price: Tag,
  currency: Coins,
  category: Shapes,
  disposalMethod: Signpost,
  note: PenLine,
  title: Quote,
  kind: Box,
  answer: Heart,
  id: Hash,
};
