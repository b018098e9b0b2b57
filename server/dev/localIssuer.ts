import { generateKeyPair, type JWTPayload, type JWTVerifyGetKey, SignJWT } from 'jose';

import {
  createIdentityVerifier,
  type IdentityVerifier,
  ISSUERS,
} from '../src/modules/auth/identityVerifier.js';
import type { IdentityProvider } from '../src/modules/auth/schemas.js';

export const LOCAL_AUDIENCE = 'vitrine-development';

const TOKEN_LIFETIME_SECONDS = 600;

export interface LocalIssuer {
  /** The production verifier, with this issuer's public key in place of Apple's and Google's. */
  identityVerifier: IdentityVerifier;
  /** `claims` override the defaults: the provider's issuer, LOCAL_AUDIENCE and a future expiry. */
  signToken(provider: IdentityProvider, claims: JWTPayload): Promise<string>;
}

/** Stands in for Apple and Google. Its key pair exists only in this process. */
export function createLocalIssuer(): LocalIssuer {
  const keyPair = generateKeyPair('RS256');
  const getPublicKey: JWTVerifyGetKey = async () => (await keyPair).publicKey;

  return {
    identityVerifier: createIdentityVerifier(
      { apple: getPublicKey, google: getPublicKey },
      { apple: [LOCAL_AUDIENCE], google: [LOCAL_AUDIENCE] },
    ),
    async signToken(provider, claims): Promise<string> {
      const exp = Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS;
      return new SignJWT({ iss: ISSUERS[provider][0], aud: LOCAL_AUDIENCE, exp, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'local' })
        .sign((await keyPair).privateKey);
    },
  };
}
