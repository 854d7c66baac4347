import { afterAll, beforeEach } from 'vitest';
import { type ServerOptions, startServer, type TestServer } from './server';

/** `const server = await serverForSuite()` at the top of a test file. Its clock goes back to the start before each test. */
export async function serverForSuite(options?: ServerOptions): Promise<TestServer> {
  const server = await startServer(options);
  const start = server.clock.now();
  beforeEach(() => server.clock.set(start));
  afterAll(() => server.close());
  return server;
}
