import { createRemoteJWKSet } from 'jose';
import { pino } from 'pino';

import { loadConfig } from './config.js';
import { createAppleClient } from './modules/auth/appleClient.js';
import { createIdentityVerifier } from './modules/auth/identityVerifier.js';
import { runMain } from './runMain.js';
import { startServer } from './startServer.js';

const APPLE_URL = 'https://appleid.apple.com';

const identityKeySets = {
  apple: createRemoteJWKSet(new URL('/auth/keys', APPLE_URL)),
  google: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
};

await runMain(async () => {
  const config = loadConfig(process.env);
  const { appleCredentials } = config;
  await startServer(config, {
    logger: pino({ level: config.logLevel }),
    identityVerifier: createIdentityVerifier(identityKeySets, config.identityAudiences),
    appleClient: appleCredentials && (await createAppleClient(APPLE_URL, appleCredentials)),
  });
});
