import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/lib/routes';

import { AccountScreen } from '../screens/AccountScreen';
import { BeforeYouBuyScreen } from '../screens/BeforeYouBuyScreen';
import { GalleryScreen } from '../screens/GalleryScreen';
import { PatternsScreen } from '../screens/PatternsScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Gallery" component={GalleryScreen} />
      <Tabs.Screen name="Patterns" component={PatternsScreen} />
      <Tabs.Screen name="BeforeYouBuy" component={BeforeYouBuyScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
