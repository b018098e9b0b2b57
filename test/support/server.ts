import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseEnv } from 'node:util';
import pg from 'pg';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432';
const RATE_LIMIT_VARIABLES = [
  'RATE_LIMIT_ANONYMOUS_PER_HOUR',
  'RATE_LIMIT_LINK_PER_HOUR',
  'RATE_LIMIT_RECOVERY_CODE_PER_HOUR',
  'RATE_LIMIT_PEDESTAL_PER_MINUTE',
  'RATE_LIMIT_SYNC_PER_MINUTE',
];

type Environment = Record<string, string>;

/** Names a database on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(databaseName: string): string {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  const envFileText = existsSync(envFilePath) ? readFileSync(envFilePath, 'utf8') : '';
  const { DATABASE_URL } = { ...parseEnv(envFileText), ...process.env };
  const url = new URL(DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase(databaseName: string, text: string, values?: unknown[]) {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function spawnServer(environment: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`Server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      const address = /^Vitrine server listening at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      else process.stderr.write(`${line}\n`);
    });
  });
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** Starts the server's dev entry on a loopback port, with its own database and media directory. */
export async function startTestServer({ environment = {} }: { environment?: Environment } = {}) {
  const databaseName = `vitrine_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'vitrine-media-'));
  const serverEnvironment = {
    ...Object.fromEntries(RATE_LIMIT_VARIABLES.map((name) => [name, '1000000'])),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    // A bucket configured in .env must never receive test files.
    S3_BUCKET: '',
    S3_ENDPOINT: '',
    ...environment,
  };
  let instance = await spawnServer(serverEnvironment);
  const { url } = instance;

  return {
    url,
    databaseName,
    databaseUrl,
    mediaDirectory,
    query: (text: string, values?: unknown[]) => queryDatabase(databaseName, text, values),
    listMediaFiles(ownerId: string): string[] {
      const ownerDirectory = path.join(mediaDirectory, ownerId);
      return existsSync(ownerDirectory) ? readdirSync(ownerDirectory) : [];
    },
    /** Starts another process on the same database. The caller kills it. */
    startInstance: () => spawnServer({ ...serverEnvironment, PORT: '0' }),
    kill: () => instance.kill(),
    async restart() {
      await instance.kill();
      instance = await spawnServer({ ...serverEnvironment, PORT: new URL(url).port });
    },
    async close() {
      await instance.kill();
      await queryDatabase('postgres', `DROP DATABASE ${databaseName} WITH (FORCE)`);
      rmSync(mediaDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
