import { SCREEN_MARGIN } from '@/constants/theme';
import { TYPE_STYLES } from '@/constants/typography';

const TILE_GAP = 12;
const TILE_PADDING = 21;
const MIN_PAIRED_CONTENT_WIDTH = 110;
// The mean width of the digits, separators and symbol of an amount, as a fraction of the font size.
const CHARACTER_WIDTH_EM = 0.5;

export type ValueVariant = 'statistic' | 'headline';

interface TileLayout {
  isPaired: boolean;
  valueVariant: ValueVariant;
}

/** Keeps `amount` on one line: first with a smaller type style, then with a full-width tile. */
export function getTileLayout(
  amount: string,
  { width, fontScale }: { width: number; fontScale: number },
): TileLayout {
  function estimateWidth(variant: ValueVariant): number {
    return amount.length * TYPE_STYLES[variant].fontSize * CHARACTER_WIDTH_EM;
  }

  const rowWidth = width - 2 * SCREEN_MARGIN;
  const pairedWidth = ((rowWidth - TILE_GAP) / 2 - 2 * TILE_PADDING) / fontScale;
  const isPaired = pairedWidth >= Math.max(MIN_PAIRED_CONTENT_WIDTH, estimateWidth('headline'));
  const contentWidth = isPaired ? pairedWidth : (rowWidth - 2 * TILE_PADDING) / fontScale;
  return {
    isPaired,
    valueVariant: estimateWidth('statistic') <= contentWidth ? 'statistic' : 'headline',
  };
}
