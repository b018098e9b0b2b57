import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { TabBar } from '@/components/ui/TabBar';
import type { TabParamList } from '@/lib/routes';

import { AccountScreen } from '../screens/AccountScreen';
import { BeforeYouBuyScreen } from '../screens/BeforeYouBuyScreen';
import { GalleryScreen } from '../screens/GalleryScreen';
import { PatternsScreen } from '../screens/PatternsScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon icon={icon} color={color} size={size} /> };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="Gallery"
        getComponent={() => GalleryScreen}
        options={createTabOptions(t('tabs.gallery'), Landmark)}
      />
      <Tabs.Screen
        name="Patterns"
        getComponent={() => PatternsScreen}
        options={createTabOptions(t('tabs.patterns'), ChartNoAxesColumn)}
      />
      <Tabs.Screen
        name="BeforeYouBuy"
        getComponent={() => BeforeYouBuyScreen}
        options={createTabOptions(t('tabs.beforeYouBuy'), ShoppingBag)}
      />
      <Tabs.Screen
        name="Account"
        getComponent={() => AccountScreen}
        options={createTabOptions(t('tabs.account'), UserRound)}
      />
    </Tabs.Navigator>
  );
}
