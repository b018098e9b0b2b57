import type { Category } from '@/domain/categories/category';
import type { Size } from '@/domain/geometry/size';

const MOTIF_STROKE_WIDTH = 0.8;

interface MotifStroke {
  d: string;
  strokeWidth: number;
  opacity: number;
}

/** Each `d` has only relative commands and starts at the tile's top left corner. */
interface MotifTile extends Size {
  strokes: (Pick<MotifStroke, 'd'> & Partial<MotifStroke>)[];
}

const CATEGORY_MOTIFS: Record<Category, MotifTile> = {
  clothing: { width: 14, height: 9, strokes: [{ d: 'm0 1l7 6 7-6' }] },
  shoes: { width: 16, height: 16, strokes: [{ d: 'm0 0l16 16m0-16l-16 16' }] },
  electronics: {
    width: 16,
    height: 16,
    strokes: [{ d: 'm8-5.5v11m-13.5 2.5h11a2.5 2.5 0 0 0 5 0a2.5 2.5 0 0 0-5 0' }],
  },
  books: {
    width: 14,
    height: 160,
    strokes: [{ d: 'm2 0v160m10 0v-160' }, { d: 'm7 0v160', strokeWidth: 4, opacity: 0.55 }],
  },
  kitchen: {
    width: 18,
    height: 18,
    strokes: [
      { d: 'm9 0v19', strokeWidth: 9, opacity: 0.4 },
      { d: 'm0 9h19', strokeWidth: 9, opacity: 0.4 },
    ],
  },
  furniture: { width: 16, height: 16, strokes: [{ d: 'm5 0h6l5 5v6l-5 5h-6l-5-5v-6z' }] },
  toys: {
    width: 18,
    height: 18,
    strokes: [
      { d: 'm3.3 4.5a1.2 1.2 0 0 0 2.4 0a1.2 1.2 0 0 0-2.4 0z', strokeWidth: 2.4 },
      { d: 'm12.3 13.5a1.2 1.2 0 0 0 2.4 0a1.2 1.2 0 0 0-2.4 0z', strokeWidth: 2.4 },
    ],
  },
  beauty: {
    width: 20,
    height: 20,
    strokes: [{ d: 'm0 0a10 10 0 0 0 20 0m-20 20a10 10 0 0 0 10-10a10 10 0 0 0 10 10' }],
  },
  stationery: { width: 180, height: 10, strokes: [{ d: 'm0 5h180' }] },
  decor: {
    width: 22,
    height: 22,
    strokes: [
      { d: 'm0 11a11 11 0 0 0 22 0a11 11 0 0 0-22 0' },
      { d: 'm0 11a11 11 0 0 0 11-11a11 11 0 0 0 11 11a11 11 0 0 0-11 11a11 11 0 0 0-11-11' },
    ],
  },
  digital: { width: 14, height: 14, strokes: [{ d: 'm2 3.5h3m4 7h3', strokeWidth: 3 }] },
  other: { width: 16, height: 22, strokes: [{ d: 'm8 10v2m0-12l8 11-8 11-8-11z' }] },
};

/**
 * Returns the strokes that cover `size` with the category's motif. They replace an SVG pattern,
 * which Android and print engines rasterise.
 */
export function createMotifStrokes(category: Category, size: Size): MotifStroke[] {
  const tile = CATEGORY_MOTIFS[category];
  const columnCount = Math.ceil(size.width / tile.width);
  const tileOrigins = Array.from(
    { length: columnCount * Math.ceil(size.height / tile.height) },
    (_, index) =>
      `M${(index % columnCount) * tile.width} ${Math.floor(index / columnCount) * tile.height}`,
  );
  return tile.strokes.map(({ d, strokeWidth = MOTIF_STROKE_WIDTH, opacity = 1 }) => ({
    d: tileOrigins.map((origin) => origin + d).join(''),
    strokeWidth,
    opacity,
  }));
}
