import type { FastifyInstance } from 'fastify';

// Within the 30 seconds that process managers commonly allow between SIGTERM and SIGKILL.
const LONGEST_DRAIN_MS = 20_000;

/** Closing waits for every connection, and one that was busy at the time would then idle for over a minute. */
export function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const { server } = app;
    const sweeping = setInterval(() => server.closeIdleConnections(), 100).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN_MS).unref();
    server.once('close', () => {
      clearInterval(sweeping);
      clearTimeout(deadline);
    });
  });
}
