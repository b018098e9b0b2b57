import { once } from 'node:events';
import net from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';

import { LOCAL_AUDIENCE } from '../../dev/localIssuer.js';
import { withConnection } from '../../src/database/connection.js';
import { createClient } from '../support/client.js';
import { buildExhibit, buildExhibits, buildReview } from '../support/factories.js';
import { runCommand, spawnServer } from '../support/serverProcess.js';
import { issuer, setUpTestServer } from '../support/testServer.js';

const DEV_ENTRY = ['dev/server.ts'];
const PRODUCTION_ENTRY = ['--import', './test/support/mockKeySets.ts', 'src/server.ts'];

const server = setUpTestServer();

/** Starts a second instance as a process. `client` calls the first instance, `post` the second. */
async function spawnInstance(entry: string[], environment = {}) {
  const instance = await spawnServer(entry, { DATABASE_URL: server.databaseUrl, ...environment });
  onTestFinished(async () => void (await instance.stop()));
  const client = await createClient(server);
  const post = (path: string, body: unknown) =>
    fetch(instance.baseUrl + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${client.token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  return { instance, client, post };
}

describe('a server process', () => {
  const batch = { exhibits: buildExhibits(3), reviews: [buildReview()] };

  /** Runs `interrupt` while a push has written its exhibits and waits to write its reviews. */
  function interruptPush(push: () => Promise<Response>, interrupt: () => Promise<unknown>) {
    return withConnection(server.databaseUrl, async (connection) => {
      await connection.query('BEGIN; LOCK TABLE reviews IN SHARE MODE');
      const outcome = push().then(
        ({ status }) => status,
        () => 'disconnected',
      );
      const waitingLocksSql = `SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event = 'relation'`;
      await expect.poll(async () => (await server.pool.query(waitingLocksSql)).rowCount).toBe(1);
      await interrupt();
      await connection.query('COMMIT');
      return outcome;
    });
  }

  it('that is killed during a push stores none of it, and the retry stores all', async () => {
    const { instance, client, post } = await spawnInstance(PRODUCTION_ENTRY);

    await interruptPush(
      () => post('/sync', batch),
      () => instance.stop('SIGKILL'),
    );

    expect(await client.pull()).toMatchObject({ exhibits: [], reviews: [] });
    await client.push(batch);
    expect(await client.pull()).toMatchObject(batch);
  });

  it('that gets SIGTERM during a push completes it and exits with code 0', async () => {
    const { instance, post } = await spawnInstance(PRODUCTION_ENTRY);
    const isListening = () =>
      fetch(`${instance.baseUrl}/health`).then(
        () => true,
        () => false,
      );
    let exitCode: Promise<number | null> | undefined;

    const outcome = await interruptPush(
      () => post('/sync', batch),
      async () => {
        exitCode = instance.stop('SIGTERM');
        await expect.poll(isListening).toBe(false);
      },
    );

    expect([outcome, await exitCode]).toEqual([200, 0]);
  });

  it('shares a museum with another instance, without a lost or duplicate number', async () => {
    const { client, post } = await spawnInstance(PRODUCTION_ENTRY);

    await Promise.all(
      [1, 2, 3, 4].flatMap((number) => [
        post('/sync', { exhibits: [buildExhibit({ number })] }),
        client.push({ exhibits: [buildExhibit({ number })] }),
      ]),
    );

    const { exhibits } = await client.pull();
    expect(new Set(exhibits.map(({ number }) => number)).size).toBe(8);
  });
});

describe('the production entry', () => {
  it('neither issues nor accepts a dev test login, even with its audience configured', async () => {
    const environment = { GOOGLE_CLIENT_IDS: LOCAL_AUDIENCE, NODE_ENV: 'development' };
    const { post } = await spawnInstance(PRODUCTION_ENTRY, environment);
    const identityToken = await issuer.signToken('google', { sub: 'tester' });

    const issued = await post('/dev/identity-token', { provider: 'google', subject: 'tester' });
    const linked = await post('/auth/link', { provider: 'google', identityToken });

    expect([issued.status, linked.status]).toEqual([404, 403]);
  });
});

describe('the dev entry', () => {
  it('accepts the test login that it issues', async () => {
    const { client, post } = await spawnInstance(DEV_ENTRY);
    const issued = await post('/dev/identity-token', { provider: 'google', subject: 'tester' });

    await post('/auth/link', { provider: 'google', ...JSON.parse(await issued.text()) });

    expect((await client.pull()).linkedProviders).toEqual(['google']);
  });

  it('prints one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const listener = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void listener.close());
    await once(listener, 'listening');
    const host = `127.0.0.1:${(listener.address() as net.AddressInfo).port}`;

    const result = runCommand(DEV_ENTRY, { DATABASE_URL: `postgres://user:secret@${host}/db` });

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL to a running server.\n`,
    });
  });
});
