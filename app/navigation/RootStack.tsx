import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParamList } from '@/lib/routes';

import { AdjustPedestalScreen } from '../screens/AdjustPedestalScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { EditExhibitScreen } from '../screens/EditExhibitScreen';
import { ExhibitDetailScreen } from '../screens/ExhibitDetailScreen';
import { ExhibitListScreen } from '../screens/ExhibitListScreen';
import { ExportMuseumScreen } from '../screens/ExportMuseumScreen';
import { ImportMuseumScreen } from '../screens/ImportMuseumScreen';
import { PedestalScreen } from '../screens/PedestalScreen';
import { RecoveryCodeScreen } from '../screens/RecoveryCodeScreen';
import { RestoreMuseumScreen } from '../screens/RestoreMuseumScreen';
import { ReviewPromptScreen } from '../screens/ReviewPromptScreen';
import { YearInReviewScreen } from '../screens/YearInReviewScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
  // Without an explicit presentation, a screen pushed over the review prompt is a native modal.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, presentation: 'card' }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ExhibitDetail" component={ExhibitDetailScreen} />
      <Stack.Screen name="ExhibitList" component={ExhibitListScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="RestoreMuseum" component={RestoreMuseumScreen} />
      <Stack.Screen name="ExportMuseum" component={ExportMuseumScreen} />
      <Stack.Screen name="ImportMuseum" component={ImportMuseumScreen} />
      {/* Cards that move like modals: a native iOS modal would cover toasts and sheets. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="EditExhibit" component={EditExhibitScreen} />
        <Stack.Screen name="YearInReview" component={YearInReviewScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="Pedestal" component={PedestalScreen} />
        <Stack.Screen name="AdjustPedestal" component={AdjustPedestalScreen} />
      </Stack.Group>
      <Stack.Screen
        name="ReviewPrompt"
        component={ReviewPromptScreen}
        options={{ presentation: 'containedTransparentModal', animation: 'none' }}
      />
    </Stack.Navigator>
  );
}
