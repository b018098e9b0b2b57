import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/**
 * Must be a direct child of `Screen`, since it measures its position within its parent, and must be
 * mounted before the keyboard opens.
 */
export function KeyboardAvoidingBody({ children }: PropsWithChildren): ReactNode {
  // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
