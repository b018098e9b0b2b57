import { fastify } from 'fastify';
import { exportPKCS8, generateKeyPair } from 'jose';
import { onTestFinished } from 'vitest';

import { createAppleClient } from '../../src/modules/auth/appleClient.js';

/** Serves Apple's token endpoints on loopback for one test, with a real client pointed at them. */
export async function startMockApple() {
  const state = { isAvailable: true, requests: [] as Record<string, string>[] };
  const app = fastify();
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  app.post<{ Body: string }>('/auth/*', async ({ url, body }, reply) => {
    state.requests.push({ url, ...Object.fromEntries(new URLSearchParams(body)) });
    if (!state.isAvailable) return reply.code(503).send();
    return url === '/auth/token' ? { refresh_token: 'apple-refresh-token' } : '';
  });
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  const { privateKey, publicKey } = await generateKeyPair('ES256', { extractable: true });
  const appleClient = await createAppleClient(baseUrl, {
    bundleId: 'com.example.vitrine',
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey: await exportPKCS8(privateKey),
  });
  return { appleClient, publicKey, state };
}
