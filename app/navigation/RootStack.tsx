import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useToast } from '@/components/ui/useToast';
import { DURATIONS_MS } from '@/constants/theme';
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

// With Metro's inline requires, `getComponent` defers a screen's modules until it is opened.
const Stack = createNativeStackNavigator<RootStackParamList>();
const REDUCED_MOTION_OPTIONS = { animation: 'fade', animationDuration: DURATIONS_MS.fade } as const;

/** The previous screen's toast would cover a new screen, and its Undo would seem to belong there. */
function ScreenLayout({ children }: PropsWithChildren): ReactNode {
  const { hideToast } = useToast();
  useEffect(() => hideToast(), [hideToast]);
  return children;
}

export function RootStack(): ReactNode {
  const motionOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : {};

  // Without an explicit presentation, a screen pushed over the review prompt is a native modal.
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation: 'card', ...motionOptions }}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
    >
      <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
      <Stack.Screen name="ExhibitDetail" getComponent={() => ExhibitDetailScreen} />
      <Stack.Screen name="ExhibitList" getComponent={() => ExhibitListScreen} />
      <Stack.Screen name="RecoveryCode" getComponent={() => RecoveryCodeScreen} />
      <Stack.Screen name="RestoreMuseum" getComponent={() => RestoreMuseumScreen} />
      <Stack.Screen name="ExportMuseum" getComponent={() => ExportMuseumScreen} />
      <Stack.Screen name="ImportMuseum" getComponent={() => ImportMuseumScreen} />
      {/* Cards that move like modals: a native iOS modal would cover toasts and sheets. */}
      <Stack.Group
        screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false, ...motionOptions }}
      >
        <Stack.Screen name="Capture" getComponent={() => CaptureScreen} />
        <Stack.Screen name="EditExhibit" getComponent={() => EditExhibitScreen} />
        <Stack.Screen name="YearInReview" getComponent={() => YearInReviewScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="Pedestal" getComponent={() => PedestalScreen} />
        <Stack.Screen name="AdjustPedestal" getComponent={() => AdjustPedestalScreen} />
      </Stack.Group>
      <Stack.Screen
        name="ReviewPrompt"
        getComponent={() => ReviewPromptScreen}
        options={{ presentation: 'containedTransparentModal', animation: 'none' }}
      />
    </Stack.Navigator>
  );
}
