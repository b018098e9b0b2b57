import type { Category } from '@/domain/categories/category';

export const MOTIF_STROKE_WIDTH = 0.8;

interface MotifStroke {
  d: string;
  strokeWidth?: number;
  opacity?: number;
}

/** One tile of a repeating pattern. */
interface Motif {
  width: number;
  height: number;
  strokes: MotifStroke[];
}

export const CATEGORY_MOTIFS: Record<Category, Motif> = {
  clothing: { width: 14, height: 9, strokes: [{ d: 'M0 1l7 6 7-6' }] },
  shoes: { width: 16, height: 16, strokes: [{ d: 'M0 0l16 16M16 0L0 16' }] },
  electronics: {
    width: 16,
    height: 16,
    strokes: [{ d: 'M8 0v5.5M8 10.5V16M10.5 8H16M0 8h5.5a2.5 2.5 0 0 0 5 0a2.5 2.5 0 0 0-5 0' }],
  },
  books: {
    width: 14,
    height: 8,
    strokes: [{ d: 'M2 0v8M12 0v8' }, { d: 'M7 0v8', strokeWidth: 4, opacity: 0.55 }],
  },
  kitchen: {
    width: 18,
    height: 18,
    strokes: [
      { d: 'M9 0v18', strokeWidth: 9, opacity: 0.4 },
      { d: 'M0 9h18', strokeWidth: 9, opacity: 0.4 },
    ],
  },
  furniture: { width: 16, height: 16, strokes: [{ d: 'M5 0h6l5 5v6l-5 5H5l-5-5V5z' }] },
  toys: {
    width: 18,
    height: 18,
    strokes: [
      { d: 'M3.3 4.5a1.2 1.2 0 0 0 2.4 0a1.2 1.2 0 0 0-2.4 0', strokeWidth: 2.4 },
      { d: 'M12.3 13.5a1.2 1.2 0 0 0 2.4 0a1.2 1.2 0 0 0-2.4 0', strokeWidth: 2.4 },
    ],
  },
  beauty: {
    width: 20,
    height: 20,
    strokes: [{ d: 'M0 0a10 10 0 0 0 20 0M-10 10a10 10 0 0 0 20 0a10 10 0 0 0 20 0' }],
  },
  stationery: { width: 8, height: 10, strokes: [{ d: 'M0 5h8' }] },
  decor: {
    width: 22,
    height: 22,
    strokes: [
      { d: 'M0 11a11 11 0 0 0 22 0a11 11 0 0 0-22 0' },
      { d: 'M0 11A11 11 0 0 0 11 0A11 11 0 0 0 22 11A11 11 0 0 0 11 22A11 11 0 0 0 0 11' },
    ],
  },
  digital: { width: 14, height: 14, strokes: [{ d: 'M2 3.5h3M9 10.5h3', strokeWidth: 3 }] },
  other: { width: 16, height: 22, strokes: [{ d: 'M8 0l8 11-8 11-8-11zM8 10v2' }] },
};
