import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { Pool } from 'pg';

import { ApiError } from '../errors.js';
import { resolveSession, type Session } from '../modules/auth/sessionService.js';

declare module 'fastify' {
  interface FastifyInstance {
    /** An onRequest hook that sets `request.session`, or answers 401 or 410. */
    authenticate: (request: FastifyRequest) => Promise<void>;
  }
  interface FastifyRequest {
    session: Session;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized', 'Expected an Authorization: Bearer header');
  return token;
}

export const sessionPlugin = fastifyPlugin<{ pool: Pool }>(async (app, { pool }) => {
  app.decorateRequest('session');
  app.decorate('authenticate', async (request: FastifyRequest) => {
    request.session = await resolveSession(pool, getBearerToken(request));
  });
});
