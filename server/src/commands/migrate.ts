import { pino } from 'pino';

import { loadConfig } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { runMain } from '../runMain.js';

await runMain(async () => {
  const { databaseUrl, logLevel } = loadConfig(process.env);
  await migrateDatabase(databaseUrl, pino({ level: logLevel }));
});
