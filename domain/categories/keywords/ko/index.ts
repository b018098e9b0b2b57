import type { KeywordTables } from '@/domain/categories/keywords/keywordTables';

import beauty from './beauty.json';
import books from './books.json';
import clothing from './clothing.json';
import decor from './decor.json';
import digital from './digital.json';
import electronics from './electronics.json';
import fallback from './fallback.json';
import furniture from './furniture.json';
import ignored from './ignored.json';
import kitchen from './kitchen.json';
import modifiers from './modifiers.json';
import other from './other.json';
import shoes from './shoes.json';
import stationery from './stationery.json';
import toys from './toys.json';

export const KOREAN_KEYWORDS: KeywordTables = {
  primary: {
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
  },
  modifiers,
  fallback,
  ignored,
};
