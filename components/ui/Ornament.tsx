import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Ornament(): ReactNode {
  return (
    <View aria-hidden className="h-3 flex-row items-center justify-center gap-2">
      <View className="h-px w-9 bg-chartMuted" />
      <View
        className="h-[5px] w-[5px] bg-chartMuted"
        style={{ transform: [{ rotate: '45deg' }] }}
      />
      <View className="h-px w-9 bg-chartMuted" />
    </View>
  );
}
