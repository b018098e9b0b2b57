import fastifyMultipart from '@fastify/multipart';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ApiError, errorResponses } from '../../errors.js';
import { documentBody } from '../../plugins/openApi.js';
import { idParamsSchema } from '../../schemas.js';
import { readFilePart } from './multipart.js';
import {
  downloadQuerySchema,
  imageResponse,
  mediaResponseSchema,
  uploadBodySchema,
  uploadQuerySchema,
} from './schemas.js';
import { type MediaDependencies, readMedia, uploadPhoto } from './service.js';

export const mediaRoutes: FastifyPluginAsyncZod<MediaDependencies> = async (app, dependencies) => {
  await app.register(fastifyMultipart);

  app.post(
    '/media',
    {
      onRequest: [app.authenticate, app.limitRate('upload')],
      config: { swaggerTransform: documentBody(uploadBodySchema) },
      schema: {
        operationId: 'uploadPhoto',
        summary: 'Upload the photo that an exhibit references',
        tags: ['media'],
        consumes: ['multipart/form-data'],
        querystring: uploadQuerySchema,
        response: { 200: mediaResponseSchema, ...errorResponses },
      },
    },
    async (request) => {
      const { id } = request.query;
      await uploadPhoto(dependencies, request.session.ownerId, id, await readFilePart(request));
      return { id };
    },
  );

  app.get(
    '/media/:id',
    {
      onRequest: [app.authenticate, app.limitRate('download')],
      schema: {
        operationId: 'downloadMedia',
        summary: 'Download a photo or a cut-out',
        tags: ['media'],
        params: idParamsSchema,
        querystring: downloadQuerySchema,
        response: { 200: imageResponse, ...errorResponses },
      },
    },
    async ({ session, params, query }, reply) => {
      const file = await readMedia(dependencies, session.ownerId, params.id, query.variant);
      if (!file) throw new ApiError('not_found', `Media ${params.id} not found`);
      return reply.type(file.contentType).send(file.content);
    },
  );
};
