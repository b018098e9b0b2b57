export const CATEGORIES = [
  'clothing',
  'shoes',
  'electronics',
  'books',
  'kitchen',
  'furniture',
  'toys',
  'beauty',
  'stationery',
  'decor',
  'digital',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];
