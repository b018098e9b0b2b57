import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Size } from '@/domain/geometry/size';

export interface ViewCapture {
  /** Renders the view to a temporary PNG file of `size` and returns its URI. */
  capturePng: (viewRef: RefObject<View | null>, size: Size) => Promise<string>;
}
