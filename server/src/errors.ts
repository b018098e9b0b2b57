import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'invalid_identity',
    'not_found',
    'identity_conflict',
    'media_not_referenced',
    'photo_missing',
    'photo_changed',
    'account_deleted',
    'payload_too_large',
    'image_too_large',
    'quota_exceeded',
    'unsupported_media_type',
    'invalid_image',
    'invalid_record',
    'no_subject',
    'rate_limited',
    'internal_error',
    'cutout_failed',
    'service_unavailable',
    'identity_provider_unavailable',
    'cutout_queue_full',
    'cutout_timeout',
  ])
  .meta({ id: 'ErrorCode' });

type ErrorCode = z.infer<typeof errorCodeSchema>;

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_identity: 403,
  not_found: 404,
  identity_conflict: 409,
  media_not_referenced: 409,
  photo_missing: 409,
  photo_changed: 409,
  account_deleted: 410,
  payload_too_large: 413,
  image_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  invalid_image: 422,
  invalid_record: 422,
  no_subject: 422,
  rate_limited: 429,
  internal_error: 500,
  cutout_failed: 500,
  service_unavailable: 503,
  identity_provider_unavailable: 503,
  cutout_queue_full: 503,
  cutout_timeout: 504,
};

const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorResponse', description: 'The body of every 4xx and 5xx response.' });

export const errorResponses = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error whose code and message are safe to send to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_CODES[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** An error that the operator can fix. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}

/** Tests the `code` of a Node.js system error or a PostgreSQL error. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
