import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ApiError, errorResponses } from '../../errors.js';
import { documentBody } from '../../plugins/openApi.js';
import { idParamsSchema } from '../../schemas.js';
import { pullChanges } from './pullService.js';
import { pushChanges, type SyncDependencies } from './pushService.js';
import { exhibitRecordSchema, reviewSchema, settingsSchema } from './recordSchemas.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushEnvelopeSchema,
  pushRequestSchema,
  pushResponseSchema,
  type RecordBatch,
} from './schemas.js';

// Holds 500 exhibits whose text is of maximum length and entirely \u-escaped.
const MAX_PUSH_BYTES = 4 * 1024 * 1024;

const EMPTY_BATCH: RecordBatch = { exhibits: [], reviews: [], settings: null };

function assertSameId(pathId: string, bodyId: string): void {
  if (pathId !== bodyId) {
    throw new ApiError('invalid_request', `Body id ${bodyId} differs from path id ${pathId}`);
  }
}

export const syncRoutes: FastifyPluginAsyncZod<SyncDependencies> = async (app, dependencies) => {
  const onRequest = [app.authenticate, app.limitRate('sync')];
  const pushResponses = { 200: pushResponseSchema, ...errorResponses };

  app.get(
    '/sync',
    {
      onRequest,
      // Stored records were validated on push, so a page is not validated again.
      serializerCompiler: () => JSON.stringify,
      schema: {
        operationId: 'pullChanges',
        summary: 'Read the next page of changed records',
        tags: ['sync'],
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema, ...errorResponses },
      },
    },
    ({ session, query }) => pullChanges(dependencies.pool, session.ownerId, query.since),
  );

  app.post(
    '/sync',
    {
      onRequest,
      bodyLimit: MAX_PUSH_BYTES,
      config: { swaggerTransform: documentBody(pushRequestSchema) },
      schema: {
        operationId: 'pushChanges',
        summary: 'Merge a batch of records',
        tags: ['sync'],
        body: pushEnvelopeSchema,
        response: pushResponses,
      },
    },
    ({ session, body }) => pushChanges(dependencies, session.ownerId, body),
  );

  app.put(
    '/exhibits/:id',
    {
      onRequest,
      schema: {
        operationId: 'putExhibit',
        summary: 'Merge one exhibit or tombstone',
        tags: ['sync'],
        params: idParamsSchema,
        body: exhibitRecordSchema,
        response: pushResponses,
      },
    },
    ({ session, params, body }) => {
      assertSameId(params.id, body.id);
      return pushChanges(dependencies, session.ownerId, { ...EMPTY_BATCH, exhibits: [body] });
    },
  );

  app.put(
    '/reviews/:id',
    {
      onRequest,
      schema: {
        operationId: 'putReview',
        summary: 'Merge one review',
        tags: ['sync'],
        params: idParamsSchema,
        body: reviewSchema,
        response: pushResponses,
      },
    },
    ({ session, params, body }) => {
      assertSameId(params.id, body.id);
      return pushChanges(dependencies, session.ownerId, { ...EMPTY_BATCH, reviews: [body] });
    },
  );

  app.put(
    '/settings',
    {
      onRequest,
      schema: {
        operationId: 'putSettings',
        summary: 'Merge the settings',
        tags: ['sync'],
        body: settingsSchema,
        response: pushResponses,
      },
    },
    ({ session, body }) =>
      pushChanges(dependencies, session.ownerId, { ...EMPTY_BATCH, settings: body }),
  );
};
