import axios from 'axios';

import type {
  IdentityCredential,
  IdentityProvider,
  IdentityProviderName,
} from '@/services/identityProvider';
import type { Services } from '@/services/services';

import type { DevSettingsStore } from './devSettings';

/** Replaces both providers' sign-in with a token from the dev server's local issuer. */
export function addTestLogins(
  { apiUrl, identityProviders }: Services,
  settingsStore: DevSettingsStore,
): IdentityProvider[] {
  const providerNames: IdentityProviderName[] = ['apple', 'google'];
  return providerNames.map((name) => ({
    ...identityProviders.find((provider) => provider.name === name),
    name,
    async signIn(nonce) {
      const response = await axios.post<IdentityCredential>(`${apiUrl}/dev/identity-token`, {
        provider: name,
        subject: settingsStore.getSettings().testAccount,
        nonce,
      });
      return response.data;
    },
  }));
}
