import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Renders the view to a temporary PNG file of `size` and returns its URI. */
  capturePng: (viewRef: RefObject<View | null>, size: PixelSize) => Promise<string>;
}
