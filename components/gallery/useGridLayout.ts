import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { SCREEN_MARGIN } from '@/constants/theme';

const GRID_GAP = 12;
const MIN_TABLET_COLUMN_WIDTH = 190;
const IMAGE_ASPECT_RATIO = 169 / 156;

export const GRID_ROW_STYLE = {
  flexDirection: 'row',
  gap: GRID_GAP,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: GRID_GAP,
} as const;

interface GridLayout {
  columnCount: number;
  cardWidth: number;
  imageHeight: number;
}

export function useGridLayout(): GridLayout {
  const { width } = useWindowDimensions();
  const columnCount = useIsLargeText()
    ? 1
    : Math.max(2, Math.floor(width / MIN_TABLET_COLUMN_WIDTH));
  const cardWidth = (width - 2 * SCREEN_MARGIN - (columnCount - 1) * GRID_GAP) / columnCount;
  return { columnCount, cardWidth, imageHeight: Math.round(cardWidth / IMAGE_ASPECT_RATIO) };
}
