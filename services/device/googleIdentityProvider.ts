import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { IdentityProvider } from '../identityProvider';

export interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

export function createGoogleIdentityProvider(clientIds: GoogleClientIds): IdentityProvider {
  return {
    name: 'google',
    async signIn() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      // With a remembered session, Android would skip the account chooser.
      await GoogleSignin.signOut();

      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Invalid Google credential: idToken is null');
      return { identityToken: response.data.idToken };
    },
  };
}
