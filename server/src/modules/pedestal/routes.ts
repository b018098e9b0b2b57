import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { errorResponses } from '../../errors.js';
import { idParamsSchema, noContentSchema } from '../../schemas.js';
import { FULL_REGION, pedestalRequestSchema, pedestalResponseSchema } from './schemas.js';
import { createExhibitCutout, deleteExhibitCutout, type PedestalDependencies } from './service.js';

export const pedestalRoutes: FastifyPluginAsyncZod<PedestalDependencies> = async (
  app,
  dependencies,
) => {
  app.post(
    '/exhibits/:id/pedestal',
    {
      onRequest: [app.authenticate, app.limitRate('pedestal')],
      schema: {
        operationId: 'createCutout',
        summary: "Remove the background of an exhibit's photo",
        tags: ['pedestal'],
        params: idParamsSchema,
        // Fastify validates an absent body as null.
        body: pedestalRequestSchema.nullish(),
        response: { 200: pedestalResponseSchema, ...errorResponses },
      },
    },
    async ({ session, params, body }) => {
      const region = body?.region ?? FULL_REGION;
      return {
        cutoutRemoteId: await createExhibitCutout(dependencies, session.ownerId, params.id, region),
      };
    },
  );

  app.delete(
    '/exhibits/:id/pedestal',
    {
      onRequest: [app.authenticate, app.limitRate('sync')],
      schema: {
        operationId: 'deleteCutout',
        summary: "Delete an exhibit's cut-out and keep its photo",
        tags: ['pedestal'],
        params: idParamsSchema,
        response: { 204: noContentSchema, ...errorResponses },
      },
    },
    async ({ session, params }, reply) => {
      await deleteExhibitCutout(dependencies, session.ownerId, params.id);
      return reply.code(204).send();
    },
  );
};
