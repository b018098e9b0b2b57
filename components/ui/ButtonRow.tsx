import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

/** Two equal buttons. A label wider than half the row wraps them into one column. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  // Just under half, so that rounding cannot wrap two buttons that fit.
  const minWidth = useIsLargeText() ? '100%' : '49.9%';
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="max-w-full grow p-1.5" style={{ minWidth }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
