import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { ConfigurationError } from '../../errors.js';
import { ISSUERS } from './identityVerifier.js';

const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleCredentials {
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The contents of the Sign in with Apple .p8 file. */
  privateKey: string;
}

export interface AppleClient {
  /** Returns the refresh token. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

/** A client of the Sign in with Apple REST API at `baseUrl`. */
export async function createAppleClient(
  baseUrl: string,
  credentials: AppleCredentials,
): Promise<AppleClient> {
  const privateKey = await importPKCS8(credentials.privateKey, 'ES256').catch(() => {
    throw new ConfigurationError('Invalid APPLE_PRIVATE_KEY: expected a PKCS #8 P-256 key in PEM');
  });

  function signClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
      .setIssuer(credentials.teamId)
      .setSubject(credentials.bundleId)
      .setAudience(ISSUERS.apple[0])
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<string> {
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: credentials.bundleId,
        client_secret: await signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Apple ${path} returned ${response.status}: ${body}`);
    return body;
  }

  return {
    async exchangeAuthorizationCode(code): Promise<string> {
      const body = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },
    async revokeRefreshToken(token): Promise<void> {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
