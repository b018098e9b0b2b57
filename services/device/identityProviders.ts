import { Platform } from 'react-native';

import type { IdentityProvider } from '../identityProvider';
import { createAppleIdentityProvider } from './appleIdentityProvider';
import { createGoogleIdentityProvider, type GoogleClientIds } from './googleIdentityProvider';

export function createDeviceIdentityProviders(clientIds: GoogleClientIds): IdentityProvider[] {
  const isIos = Platform.OS === 'ios';
  const isGoogleConfigured = clientIds.webClientId && (!isIos || clientIds.iosClientId);
  return [
    ...(isIos ? [createAppleIdentityProvider()] : []),
    ...(isGoogleConfigured ? [createGoogleIdentityProvider(clientIds)] : []),
  ];
}
