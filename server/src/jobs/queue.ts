import { z } from 'zod';

import type { Database } from '../database/pool.js';

export const jobPayloadSchemas = {
  deleteMediaFiles: z.object({ storageKeys: z.array(z.string()) }),
  revokeAppleToken: z.object({ refreshToken: z.string() }),
};

export type JobName = keyof typeof jobPayloadSchemas;

/** Inside a transaction, the job is enqueued only if that transaction commits. */
export async function enqueueJob<Name extends JobName>(
  database: Database,
  name: Name,
  payload: z.infer<(typeof jobPayloadSchemas)[Name]>,
  delaySeconds = 0,
): Promise<void> {
  await database.query(
    'SELECT FROM graphile_worker.add_job($1, $2, run_at := now() + make_interval(secs => $3))',
    [name, JSON.stringify(payload), delaySeconds],
  );
}
