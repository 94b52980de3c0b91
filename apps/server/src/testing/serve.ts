import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from './test-server';

/** A server for the length of a test file. */
export async function serve(options?: Parameters<typeof startTestServer>[0]): Promise<TestServer> {
  const server = await startTestServer(options);
  // Mid-morning, so that no test meets a midnight that it did not ask for.
  server.clock.set('2031-03-04T09:00:00Z');
  afterAll(() => server.stop());
  return server;
}
