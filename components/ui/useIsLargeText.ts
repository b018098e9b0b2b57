import { useWindowDimensions } from 'react-native';

const MAX_MULTI_COLUMN_FONT_SCALE = 1.3;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_MULTI_COLUMN_FONT_SCALE;
}
