import type { PlinthGeometry } from '@/components/artwork/Plinth';
import type { Exhibit } from '@/domain/exhibits/exhibit';

// The number and two lines of the name.
const MAX_LABEL_HEIGHT = 62;

// The lengths below apply at this width and scale with it.
const REFERENCE_WIDTH = 390;
const MAX_SCALE = 1.15;
const STAGE_HEIGHT = 236;

const LEADING_PLINTH = { surfaceY: 126, radius: 56 };
const SIDE_PLINTH = { surfaceY: 152, radius: 50 };
const SINGLE_PLINTH = { surfaceY: 148, radius: 67 };
const COLUMN_WIDTH_BY_COUNT: Record<number, number> = { 1: 280, 2: 140 };
const DEFAULT_COLUMN_WIDTH = 116;

interface FeaturedLayout {
  height: number;
  columnWidth: number;
  /** Left to right. Each `plinth` is positioned within its own column. */
  columns: { exhibit: Exhibit; plinth: PlinthGeometry }[];
}

/** Returns the width at which the stage and its labels are at most `availableHeight` high. */
export function getStageWidth(availableHeight: number): number {
  return ((availableHeight - MAX_LABEL_HEIGHT) / STAGE_HEIGHT) * REFERENCE_WIDTH;
}

/** Gives the first of `exhibits` the tallest plinth, which is the centre one of three. */
export function layOutFeaturedExhibits(
  exhibits: readonly Exhibit[],
  width: number,
): FeaturedLayout {
  const scale = Math.min(width / REFERENCE_WIDTH, MAX_SCALE);
  const columnWidth = (COLUMN_WIDTH_BY_COUNT[exhibits.length] ?? DEFAULT_COLUMN_WIDTH) * scale;
  const firstPlinth = exhibits.length === 1 ? SINGLE_PLINTH : LEADING_PLINTH;
  const [first, second, third] = exhibits.map((exhibit, index) => {
    const { surfaceY, radius } = index === 0 ? firstPlinth : SIDE_PLINTH;
    return {
      exhibit,
      plinth: { centerX: columnWidth / 2, surfaceY: surfaceY * scale, radius: radius * scale },
    };
  });
  return {
    height: Math.floor(STAGE_HEIGHT * scale),
    columnWidth,
    columns: [second, first, third].filter((column) => column !== undefined),
  };
}
