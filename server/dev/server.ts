import { pino } from 'pino';
import createPrettyStream from 'pino-pretty';

import { runMain } from '../src/runMain.js';
import { startServer } from '../src/startServer.js';
import { loadDevConfig } from './config.js';
import { createDatabaseIfMissing } from './database.js';
import { createDevPlugin } from './devPlugin.js';
import { createLocalIssuer } from './localIssuer.js';

await runMain(async () => {
  const config = loadDevConfig();
  const issuer = createLocalIssuer();
  const logStream = createPrettyStream({ ignore: 'pid,hostname', singleLine: true, sync: true });
  await createDatabaseIfMissing(config.databaseUrl);

  const baseUrl = await startServer(config, {
    logger: pino({ level: config.logLevel }, logStream),
    identityVerifier: issuer.identityVerifier,
    appleClient: undefined,
    plugins: [createDevPlugin(issuer)],
  });
  // Tests and benchmarks wait for this line and read the port from it.
  process.stdout.write(`Vitrine server listening at ${baseUrl}\n`);
});
