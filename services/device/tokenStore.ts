import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStore } from '../tokenStore';

const TOKEN_KEY = 'vitrine.token';

export function createDeviceTokenStore(): TokenStore {
  // With the default, a sync that outlasts the screen lock could not read the token.
  const options = { keychainAccessible: AFTER_FIRST_UNLOCK };
  return {
    readToken: () => getItemAsync(TOKEN_KEY, options),
    writeToken: (token) => setItemAsync(TOKEN_KEY, token, options),
    deleteToken: () => deleteItemAsync(TOKEN_KEY, options),
  };
}
