import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingBody } from './KeyboardAvoidingBody';

interface ScreenBodyProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  /** A `BottomBar`, pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the default screen margins and section gap. */
  className?: string;
  ref?: Ref<ScrollView>;
}

export function ScreenBody({
  footer,
  className = 'gap-4 px-5 py-4',
  ref,
  refreshControl,
  children,
}: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = footer || hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingBody>
      <ScrollView
        ref={ref}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View className={`grow ${className}`}>{children}</View>
      </ScrollView>
      {footer}
    </KeyboardAvoidingBody>
  );
}
