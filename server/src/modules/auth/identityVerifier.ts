import { errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';

import { ApiError } from '../../errors.js';
import type { Identity } from './identityRepository.js';
import type { IdentityProvider } from './schemas.js';

const KEY_SET_RETRY_SECONDS = 30;

export const ISSUERS: Record<IdentityProvider, [string, ...string[]]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

export interface IdentityVerifier {
  verifyToken(
    provider: IdentityProvider,
    identityToken: string,
    expectedNonce: string,
  ): Promise<Identity>;
}

function createInvalidTokenError(reason: string): ApiError {
  return new ApiError('invalid_identity', `Invalid identityToken: ${reason}`);
}

/** An unknown key id refuses the token. Any other key set failure says nothing about the token. */
function mapKeySetErrors(provider: IdentityProvider, keySet: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new ApiError('identity_provider_unavailable', `Cannot load the ${provider} key set`, {
        cause,
        retryAfterSeconds: KEY_SET_RETRY_SECONDS,
      });
    }
  };
}

export function createIdentityVerifier(
  keySets: Record<IdentityProvider, JWTVerifyGetKey>,
  audiences: Record<IdentityProvider, string[]>,
): IdentityVerifier {
  async function verifyClaims(provider: IdentityProvider, token: string): Promise<JWTPayload> {
    try {
      const { payload } = await jwtVerify(token, mapKeySetErrors(provider, keySets[provider]), {
        algorithms: ['RS256'],
        issuer: ISSUERS[provider],
        audience: audiences[provider],
        requiredClaims: ['exp'],
      });
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? createInvalidTokenError(error.message) : error;
    }
  }

  return {
    async verifyToken(provider, identityToken, expectedNonce): Promise<Identity> {
      if (audiences[provider].length === 0) {
        throw createInvalidTokenError(`no audience is configured for ${provider}`);
      }
      const { sub: subject, nonce } = await verifyClaims(provider, identityToken);
      if (!subject) throw createInvalidTokenError('missing required "sub" claim');
      // Google's native sign-in library cannot set a nonce.
      if (provider === 'apple' && nonce !== expectedNonce) {
        throw createInvalidTokenError('unexpected "nonce" claim value');
      }
      return { provider, subject };
    },
  };
}
