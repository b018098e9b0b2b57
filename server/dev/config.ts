import fs from 'node:fs';
import path from 'node:path';

import { type Config, loadConfig } from '../src/config.js';

const ENV_FILE_PATH = path.join(import.meta.dirname, '../../.env');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/vitrine_development';

/** The environment overrides the repository's .env file, which overrides the local defaults. */
export function loadDevConfig(): Config {
  if (fs.existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return loadConfig({
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
}
