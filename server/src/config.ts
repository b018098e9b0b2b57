import path from 'node:path';
import { z } from 'zod';

import { ConfigurationError } from './errors.js';
import type { AppleCredentials } from './modules/auth/appleClient.js';
import type { IdentityProvider } from './modules/auth/schemas.js';
import type { S3Config } from './modules/media/s3MediaStore.js';
import type { RateLimits } from './plugins/rateLimit.js';
import { formatIssues } from './schemas.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const countSchema = z.coerce.number().int().positive();
const listSchema = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter((item) => item !== ''))
  .default([]);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  DATABASE_POOL_SIZE: countSchema.default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: listSchema.pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected an IP address or CIDR range'),
    ),
  ),
  MEDIA_DIRECTORY: z.string().default('.data/media'),
  CUTOUT_THREAD_COUNT: countSchema.default(2),
  APPLE_BUNDLE_ID: z.string().optional(),
  GOOGLE_CLIENT_IDS: listSchema,
  STORAGE_QUOTA_MB: countSchema.default(50 * 1024),
  RECORD_QUOTA: countSchema.default(200_000),
  RATE_LIMIT_ANONYMOUS_PER_HOUR: countSchema.default(60),
  RATE_LIMIT_LINK_PER_HOUR: countSchema.default(30),
  RATE_LIMIT_RECOVERY_CODE_PER_HOUR: countSchema.default(10),
  RATE_LIMIT_PEDESTAL_PER_MINUTE: countSchema.default(180),
  RATE_LIMIT_SYNC_PER_MINUTE: countSchema.default(600),
  RATE_LIMIT_UPLOAD_PER_MINUTE: countSchema.default(12_000),
  RATE_LIMIT_DOWNLOAD_PER_MINUTE: countSchema.default(45_000),
});

const s3EnvironmentSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

const appleEnvironmentSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z.string(),
});

type Environment = Record<string, string | undefined>;

export interface Limits {
  storageQuotaBytes: number;
  recordQuota: number;
  rateLimits: RateLimits;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  logLevel: string;
  trustedProxies: string[];
  mediaDirectory: string;
  s3: S3Config | undefined;
  cutoutThreadCount: number;
  identityAudiences: Record<IdentityProvider, string[]>;
  appleCredentials: AppleCredentials | undefined;
  limits: Limits;
}

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  // A line such as `PORT=` in an .env file means that the variable is unset.
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new ConfigurationError(`Invalid configuration. ${formatIssues(result.error.issues)}`);
  }
  return result.data;
}

function loadS3Config(environment: Environment): S3Config | undefined {
  if (!environment.S3_BUCKET && !environment.S3_ENDPOINT) return undefined;
  const variables = parseEnvironment(s3EnvironmentSchema, environment);
  return {
    bucket: variables.S3_BUCKET,
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  };
}

function loadAppleCredentials(environment: Environment): AppleCredentials | undefined {
  if (!environment.APPLE_KEY_ID && !environment.APPLE_PRIVATE_KEY) return undefined;
  const variables = parseEnvironment(appleEnvironmentSchema, environment);
  return {
    bundleId: variables.APPLE_BUNDLE_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_PRIVATE_KEY,
  };
}

export function loadConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    s3: loadS3Config(environment),
    cutoutThreadCount: variables.CUTOUT_THREAD_COUNT,
    identityAudiences: {
      apple: variables.APPLE_BUNDLE_ID ? [variables.APPLE_BUNDLE_ID] : [],
      google: variables.GOOGLE_CLIENT_IDS,
    },
    appleCredentials: loadAppleCredentials(environment),
    limits: {
      storageQuotaBytes: variables.STORAGE_QUOTA_MB * BYTES_PER_MEGABYTE,
      recordQuota: variables.RECORD_QUOTA,
      rateLimits: {
        anonymous: variables.RATE_LIMIT_ANONYMOUS_PER_HOUR,
        link: variables.RATE_LIMIT_LINK_PER_HOUR,
        recoveryCode: variables.RATE_LIMIT_RECOVERY_CODE_PER_HOUR,
        pedestal: variables.RATE_LIMIT_PEDESTAL_PER_MINUTE,
        sync: variables.RATE_LIMIT_SYNC_PER_MINUTE,
        upload: variables.RATE_LIMIT_UPLOAD_PER_MINUTE,
        download: variables.RATE_LIMIT_DOWNLOAD_PER_MINUTE,
      },
    },
  };
}
