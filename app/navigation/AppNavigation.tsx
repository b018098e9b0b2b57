import { NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useNavigationTheme } from '@/components/ui/useNavigationTheme';

import { AccountEffects } from '../effects/AccountEffects';
import { CaptureEffects } from '../effects/CaptureEffects';
import { ReviewEffects } from '../effects/ReviewEffects';
import { WidgetEffects } from '../effects/WidgetEffects';
import { LINKING_OPTIONS } from './linking';
import { RootStack } from './RootStack';

export function AppNavigation({ children }: PropsWithChildren): ReactNode {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const [areFormsReopened, setAreFormsReopened] = useState(false);
  return (
    <NavigationContainer theme={theme} linking={LINKING_OPTIONS} onReady={() => setIsReady(true)}>
      <RootStack />
      {/* Effects may navigate, and none of them should delay the first frame. */}
      {isReady && (
        <>
          <AccountEffects />
          <CaptureEffects onFormsReopened={() => setAreFormsReopened(true)} />
          {/* A recovered form must not cover the prompt of a tapped notification. */}
          {areFormsReopened && <ReviewEffects />}
          <WidgetEffects />
          {children}
        </>
      )}
    </NavigationContainer>
  );
}
