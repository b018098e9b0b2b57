import { constants as zlibConstants } from 'node:zlib';
import fastifyCompress from '@fastify/compress';
import fastifyHelmet from '@fastify/helmet';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import type { Limits } from './config.js';
import { accountRoutes } from './modules/account/routes.js';
import type { AppleClient } from './modules/auth/appleClient.js';
import type { IdentityVerifier } from './modules/auth/identityVerifier.js';
import { authRoutes } from './modules/auth/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import type { MediaStore } from './modules/media/mediaStore.js';
import { mediaRoutes } from './modules/media/routes.js';
import type { BackgroundRemover } from './modules/pedestal/remover/backgroundRemover.js';
import { pedestalRoutes } from './modules/pedestal/routes.js';
import { syncRoutes } from './modules/sync/routes.js';
import { errorHandlerPlugin, sendError } from './plugins/errorHandler.js';
import { headersPlugin } from './plugins/headers.js';
import { openApiPlugin } from './plugins/openApi.js';
import { rateLimitPlugin } from './plugins/rateLimit.js';
import { sessionPlugin } from './plugins/session.js';

// Long enough to receive the largest upload at 1 Mbit/s.
const REQUEST_TIMEOUT_MS = 300_000;

export interface AppDependencies {
  pool: Pool;
  mediaStore: MediaStore;
  backgroundRemover: BackgroundRemover;
  identityVerifier: IdentityVerifier;
  appleClient: AppleClient | undefined;
  logger: FastifyBaseLogger;
  limits: Limits;
  trustedProxies: string[];
}

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { pool, logger, limits, trustedProxies } = dependencies;
  const app = fastify({
    loggerInstance: logger,
    trustProxy: trustedProxies.length > 0 ? trustedProxies : false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // Fastify's own 503 body is not an ErrorResponse, so requests are served until the drain ends.
    return503OnClosing: false,
  });

  await app.register(errorHandlerPlugin);
  await app.register(openApiPlugin);
  await app.register(fastifyHelmet);
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  await app.register(headersPlugin);
  await app.register(sessionPlugin, { pool });
  await app.register(rateLimitPlugin, { pool, rateLimits: limits.rateLimits });

  await app.register(healthRoutes, dependencies);
  await app.register(authRoutes, dependencies);
  await app.register(syncRoutes, dependencies);
  await app.register(mediaRoutes, dependencies);
  await app.register(pedestalRoutes, dependencies);
  await app.register(accountRoutes, dependencies);
  return app;
}
