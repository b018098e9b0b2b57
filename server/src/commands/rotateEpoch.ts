import { loadConfig } from '../config.js';
import { withConnection } from '../database/connection.js';
import { rotateEpoch } from '../modules/sync/versionRepository.js';
import { runMain } from '../runMain.js';

await runMain(async () => {
  await withConnection(loadConfig(process.env).databaseUrl, rotateEpoch);
  process.stdout.write('Epoch rotated. Each device will run a full sync.\n');
});
