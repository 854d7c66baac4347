import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves a single-page site: its files, and its index for any other page under the prefix. */
export async function serveSite(app: FastifyInstance, prefix: string, root: string): Promise<void> {
  await app.register(async (site) => {
    await site.register(helmet, {
      // TLS is the proxy's job, and `npm run phone` serves plain HTTP on the local network.
      strictTransportSecurity: false,
      contentSecurityPolicy: {
        directives: {
          upgradeInsecureRequests: null,
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'blob:', 'data:', 'https://*.sentry.io'],
        },
      },
    });
    await site.register(files, { root, serve: false, preCompressed: true });
    const hidden = { schema: { hide: true } };
    site.get(prefix, hidden, (request, reply) => reply.redirect(request.url.replace(prefix, `${prefix}/`)));
    site.get<{ Params: { '*': string } }>(`${prefix}/*`, hidden, (request, reply) => {
      const path = request.params['*'];
      if (path.startsWith('api/')) return reply.callNotFound();
      const named = /^(assets|_expo)\//.test(path);
      const isFile = named || /\.\w+$/.test(path);
      // Files in those two folders have their content's hash in their names.
      return reply.sendFile(isFile ? path : 'index.html', named ? { maxAge: '1y', immutable: true } : {});
    });
  });
}
