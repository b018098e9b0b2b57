import { startTestServer, type TestServer } from '@/test/support/server';

import { restoreRequests } from './interceptors';

/** Runs one server for the calling test file. The returned object is filled before the first test. */
export function setUpTestServer(environment: Record<string, string> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ environment }));
  });
  afterEach(restoreRequests);
  afterAll(() => server.close());
  return server;
}
