import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import { errorResponses } from '../../errors.js';
import { noContentSchema } from '../../schemas.js';
import { deleteAccount } from './service.js';

export const accountRoutes: FastifyPluginAsyncZod<{ pool: Pool }> = async (app, { pool }) => {
  app.delete(
    '/data',
    {
      onRequest: [app.authenticate],
      schema: {
        operationId: 'deleteAllData',
        summary: 'Delete the account with its records, media and identities',
        tags: ['account'],
        response: { 204: noContentSchema, ...errorResponses },
      },
    },
    async (request, reply) => {
      const { ownerId } = request.session;
      await deleteAccount(pool, ownerId);
      // After restoring a backup, the operator repeats the deletions logged here.
      request.log.info({ ownerId }, 'Account deleted');
      return reply.code(204).send();
    },
  );
};
