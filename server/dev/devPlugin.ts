import fastifyCors from '@fastify/cors';
import type { FastifyPluginAsync } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { identityProviderSchema } from '../src/modules/auth/schemas.js';
import type { LocalIssuer } from './localIssuer.js';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_CACHE_SECONDS = 600;

const tokenRequestSchema = z.object({
  provider: identityProviderSchema,
  subject: z.string().min(1).max(255),
  nonce: z.string().nullish(),
});

/** Adds CORS for the browser preview, and the route that issues test logins. */
export function createDevPlugin(issuer: LocalIssuer): FastifyPluginAsync {
  return fastifyPlugin(async (app) => {
    await app.register(fastifyCors, {
      origin: LOOPBACK_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['Retry-After'],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    });

    app
      .withTypeProvider<ZodTypeProvider>()
      .post('/dev/identity-token', { schema: { body: tokenRequestSchema } }, async (request) => {
        const { provider, subject, nonce } = request.body;
        return { identityToken: await issuer.signToken(provider, { sub: subject, nonce }) };
      });
  });
}
