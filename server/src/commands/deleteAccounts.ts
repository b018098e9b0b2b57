import { pino } from 'pino';
import { z } from 'zod';

import { loadConfig } from '../config.js';
import { createPool } from '../database/pool.js';
import { ConfigurationError } from '../errors.js';
import { findOwner } from '../modules/account/repository.js';
import { deleteAccount } from '../modules/account/service.js';
import { runMain } from '../runMain.js';
import { uuidSchema } from '../schemas.js';

await runMain(async () => {
  const { data: ownerIds } = z.array(uuidSchema).min(1).safeParse(process.argv.slice(2));
  if (!ownerIds) throw new ConfigurationError('Usage: npm run delete-accounts -- OWNER_ID...');

  const { databaseUrl, logLevel } = loadConfig(process.env);
  const pool = createPool(databaseUrl, 1, pino({ level: logLevel }));
  for (const ownerId of ownerIds) {
    const owner = await findOwner(pool, ownerId);
    if (owner) await deleteAccount(pool, ownerId);
    process.stdout.write(`${ownerId} ${owner ? 'deleted' : 'not found'}\n`);
  }
  await pool.end();
});
