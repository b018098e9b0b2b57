import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GRID_ROW_STYLE, useGridLayout } from './useGridLayout';

const ROW_COUNT = 3;
const LABEL_HEIGHT = 84;

export function GridPlaceholder({ topInset = 0 }: { topInset?: number }): ReactNode {
  const { columnCount, imageHeight } = useGridLayout();
  return (
    <View className="pt-4" style={{ marginTop: topInset }}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={GRID_ROW_STYLE}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View
              key={columnIndex}
              className="flex-1 rounded-card bg-surfaceMuted"
              style={{ height: imageHeight + LABEL_HEIGHT }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
