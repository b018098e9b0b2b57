import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

/** Forwards messages only: graphile-worker's metadata contains job payloads, which hold tokens. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(
    () =>
      (level, message): void =>
        logger[LOG_LEVELS[level]](message),
  );
}
