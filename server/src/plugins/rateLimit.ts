import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../errors.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

/** An IPv6 subscriber controls a whole /64, so its addresses share one counter. */
function getAddressKey(request: FastifyRequest): string {
  // A proxy may forward a value such as "unknown".
  if (!ipaddr.isValid(request.ip)) return request.ip;
  const address = ipaddr.process(request.ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function getOwnerKey(request: FastifyRequest): string {
  return request.session.ownerId;
}

const POLICIES = {
  anonymous: { windowSeconds: HOUR_SECONDS, getKey: getAddressKey },
  link: { windowSeconds: HOUR_SECONDS, getKey: getAddressKey },
  recoveryCode: { windowSeconds: HOUR_SECONDS, getKey: getOwnerKey },
  pedestal: { windowSeconds: MINUTE_SECONDS, getKey: getOwnerKey },
  sync: { windowSeconds: MINUTE_SECONDS, getKey: getOwnerKey },
  upload: { windowSeconds: MINUTE_SECONDS, getKey: getOwnerKey },
  download: { windowSeconds: MINUTE_SECONDS, getKey: getOwnerKey },
};

type PolicyName = keyof typeof POLICIES;

/** The number of requests that each policy allows per window. */
export type RateLimits = Record<PolicyName, number>;

declare module 'fastify' {
  interface FastifyInstance {
    /** Creates an onRequest hook. A policy that counts per owner must follow `authenticate`. */
    limitRate: (policyName: PolicyName) => (request: FastifyRequest) => Promise<void>;
  }
}

interface RateLimitOptions {
  pool: Pool;
  rateLimits: RateLimits;
}

/** Counters are stored in PostgreSQL, so all server instances share them. */
export const rateLimitPlugin = fastifyPlugin<RateLimitOptions>(async (app, options) => {
  app.decorate('limitRate', (policyName: PolicyName) => {
    const { windowSeconds, getKey } = POLICIES[policyName];
    const maxRequestCount = options.rateLimits[policyName];
    const limiter = new RateLimiterPostgres({
      storeClient: options.pool,
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: policyName,
      points: maxRequestCount,
      duration: windowSeconds,
    });

    return async (request: FastifyRequest): Promise<void> => {
      try {
        await limiter.consume(getKey(request));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          'rate_limited',
          `Exceeded the limit of ${maxRequestCount} requests per ${windowSeconds} seconds`,
          { retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) },
        );
      }
    };
  });
});
