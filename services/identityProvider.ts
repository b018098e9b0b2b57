import type { ComponentType } from 'react';

export type IdentityProviderName = 'apple' | 'google';

export interface IdentityCredential {
  identityToken: string;
  /** Apple only. The server needs it to revoke the sign-in when the account is deleted. */
  authorizationCode?: string;
}

export interface SignInButtonProps {
  label: string;
  colorScheme: 'light' | 'dark';
  onPress: () => void;
}

export interface IdentityProvider {
  name: IdentityProviderName;
  /** Resolves with null when the user cancels. */
  signIn: (nonce: string) => Promise<IdentityCredential | null>;
  /** The system's own button, where the provider requires it. */
  SignInButton?: ComponentType<SignInButtonProps>;
}
