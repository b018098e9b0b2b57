import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';

import { prepareDatabase } from '@/database/prepareDatabase';
import { localState } from '@/database/schema';
import { openMemoryDatabase } from '@/test/support/database';

import { createDeviceDatabaseOpener } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

/** Implements expo-sqlite's statements on real SQLite, and returns those not yet finalized. */
async function mockConnection() {
  const sqlite = (await openMemoryDatabase()).session.client;
  const openStatements = new Set();

  function prepareSync(source) {
    const statement = sqlite.prepare(source);
    openStatements.add(statement);
    const createExecutor = (readRow) => (params) => {
      const rows = [];
      statement.bind(params);
      while (statement.step()) rows.push(readRow());
      return { getAllSync: () => rows };
    };
    return {
      executeSync: createExecutor(() => statement.getAsObject()),
      executeForRawResultSync: createExecutor(() => statement.get()),
      finalizeSync: () => openStatements.delete(statement) && statement.free(),
    };
  }

  openDatabaseSync
    .mockReset()
    .mockReturnValue({ execSync: (source) => sqlite.exec(source), prepareSync });
  return openStatements;
}

describe('device database', () => {
  it('reads a row after a second open', async () => {
    await mockConnection();
    const openDatabase = createDeviceDatabaseOpener();
    prepareDatabase(openDatabase());
    openDatabase().insert(localState).values({ key: 'cursor', value: 7 }).run();

    expect(openDatabase().select().from(localState).all()).toEqual([{ key: 'cursor', value: 7 }]);
  });

  it('opens on a retry after a failure', async () => {
    await mockConnection();
    openDatabaseSync.mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    const openDatabase = createDeviceDatabaseOpener();

    expect(openDatabase).toThrow('disk I/O error');
    expect(openDatabase().get(sql`PRAGMA user_version`)).toEqual({ user_version: 0 });
  });

  it('finalizes every statement, including one that fails', async () => {
    const openStatements = await mockConnection();
    const database = createDeviceDatabaseOpener()();
    prepareDatabase(database);

    expect(() => database.run(sql`INSERT INTO local_state VALUES (NULL, NULL)`)).toThrow();
    expect(openStatements.size).toBe(0);
  });
});
