import { expect, it } from 'vitest';

import { withTransaction } from '../../src/database/transaction.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

it('rejects with the original error when the connection is lost before the rollback', async () => {
  const result = withTransaction(server.pool, (client) =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(result).rejects.toMatchObject({ severity: 'FATAL', code: '57P01' });
});
