import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Replaces the buttons of a `BottomBar` while their action runs. */
export function ActionProgress(props: ComponentProps<typeof ProgressBar>): ReactNode {
  return (
    <View className="min-h-[52px] justify-center gap-2">
      <Text className="text-center">{props.label}</Text>
      <ProgressBar {...props} />
    </View>
  );
}
