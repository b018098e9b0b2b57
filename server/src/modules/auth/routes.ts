import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { errorResponses } from '../../errors.js';
import { getBearerToken } from '../../plugins/session.js';
import { noContentSchema } from '../../schemas.js';
import { type LinkDependencies, linkSession, replaceRecoveryCode } from './linkService.js';
import {
  credentialsSchema,
  linkRequestSchema,
  linkResponseSchema,
  recoveryCodeResponseSchema,
} from './schemas.js';
import { deleteSession } from './sessionRepository.js';
import { createAnonymousSession } from './sessionService.js';

export const authRoutes: FastifyPluginAsyncZod<LinkDependencies> = async (app, dependencies) => {
  const { pool } = dependencies;

  app.post(
    '/auth/anonymous',
    {
      onRequest: [app.limitRate('anonymous')],
      schema: {
        operationId: 'createAnonymousSession',
        summary: 'Create an owner and a session',
        tags: ['auth'],
        security: [],
        response: { 201: credentialsSchema, ...errorResponses },
      },
    },
    async (_request, reply) => reply.code(201).send(await createAnonymousSession(pool)),
  );

  app.post(
    '/auth/link',
    {
      onRequest: [app.authenticate, app.limitRate('link')],
      schema: {
        operationId: 'linkSession',
        summary: 'Attach the session to the owner of an identity or a recovery code',
        tags: ['auth'],
        body: linkRequestSchema,
        response: { 200: linkResponseSchema, ...errorResponses },
      },
    },
    (request) => linkSession(dependencies, getBearerToken(request), request.body),
  );

  app.post(
    '/auth/recovery-code',
    {
      onRequest: [app.authenticate, app.limitRate('recoveryCode')],
      schema: {
        operationId: 'replaceRecoveryCode',
        summary: 'Issue a recovery code and revoke the previous one',
        tags: ['auth'],
        response: { 201: recoveryCodeResponseSchema, ...errorResponses },
      },
    },
    async (request, reply) => {
      const recoveryCode = await replaceRecoveryCode(pool, request.session.ownerId);
      return reply.code(201).send({ recoveryCode });
    },
  );

  app.delete(
    '/auth/session',
    {
      onRequest: [app.authenticate],
      schema: {
        operationId: 'deleteSession',
        summary: 'Sign this device out',
        tags: ['auth'],
        response: { 204: noContentSchema, ...errorResponses },
      },
    },
    async (request, reply) => {
      await deleteSession(pool, request.session.tokenHash);
      return reply.code(204).send();
    },
  );
};
