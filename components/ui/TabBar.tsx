import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { FadeIn } from './FadeIn';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useTheme } from './useTheme';

const ICON_SIZE = 21;
const MIN_BOTTOM_PADDING = 4;
// Four labels share one row. On iOS, a long press shows the label in the large content viewer.
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const selectedRoute = state.routes[state.index];
  const { tabBarStyle } = descriptors[selectedRoute?.key ?? '']?.options ?? {};
  return (
    <Animated.View style={tabBarStyle}>
      <View
        role="tablist"
        className="flex-row border-t border-border bg-surface px-1.5"
        style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          const color = isSelected ? colors.primary : colors.textSecondary;

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }

          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              className="min-w-[21%] shrink grow items-center pt-2"
              onPress={selectTab}
            >
              <View className="h-[30px] w-[54px] items-center justify-center">
                {isSelected && (
                  <FadeIn
                    style={{
                      position: 'absolute',
                      inset: 0,
                      borderRadius: 15,
                      backgroundColor: colors.primaryMuted,
                    }}
                  />
                )}
                {tabBarIcon?.({ focused: isSelected, color, size: ICON_SIZE })}
              </View>
              <Text
                variant="tab"
                tone={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {title}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </Animated.View>
  );
}
