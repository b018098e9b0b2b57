import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';

import type { IdentityProvider, SignInButtonProps } from '../identityProvider';
import { hasErrorCode } from './hasErrorCode';

const BUTTON_HEIGHT = 44;
const BUTTON_CORNER_RADIUS = 12;

function AppleSignInButton({ label, colorScheme, onPress }: SignInButtonProps): ReactNode {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      accessibilityLabel={label}
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={BUTTON_CORNER_RADIUS}
      style={{ width: '100%', height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}

export function createAppleIdentityProvider(): IdentityProvider {
  return {
    name: 'apple',
    SignInButton: AppleSignInButton,
    async signIn(nonce) {
      try {
        const { identityToken, authorizationCode } = await signInAsync({
          requestedScopes: [],
          nonce,
        });
        if (!identityToken) throw new Error('Invalid Apple credential: identityToken is null');
        return { identityToken, authorizationCode: authorizationCode ?? undefined };
      } catch (error) {
        if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
        throw error;
      }
    },
  };
}
