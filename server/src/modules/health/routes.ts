import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { z } from 'zod';

import { ApiError, errorResponses } from '../../errors.js';

export const healthRoutes: FastifyPluginAsyncZod<{ pool: Pool }> = async (app, { pool }) => {
  app.get(
    '/health',
    {
      logLevel: 'silent',
      schema: {
        operationId: 'getHealth',
        summary: 'Check that the server can reach PostgreSQL',
        tags: ['health'],
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }), ...errorResponses },
      },
    },
    async () => {
      await pool.query('SELECT 1').catch((cause: unknown) => {
        throw new ApiError('service_unavailable', 'PostgreSQL is unreachable', { cause });
      });
      return { status: 'ok' as const };
    },
  );
};
