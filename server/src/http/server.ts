import swagger from '@fastify/swagger';
import { done } from '@mba/domain/api/common';
import { endpoint } from '@mba/domain/api/endpoint';
import { LIMITS } from '@mba/domain/limits';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Core } from '../core/core';
import { doneAfter, type Route, route } from '../core/feature';
import { admitInTurn } from './admission';
import { serveApi } from './api';
import { acceptBodies } from './bodies';
import { drainOnClose } from './draining';
import { sendError } from './errors';
import { serveSite } from './sites';
import { serveSockets } from './sockets';

const health = route(
  endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Ready, with its database',
    public: true,
    reply: done,
  }),
  (core) => doneAfter(core.db.execute(sql`select`)),
);

export async function httpServer(
  core: Core,
  routes: Route[],
  sites: { app?: string; admin?: string },
): Promise<FastifyInstance> {
  const logsRequests = core.settings.logLevel === 'debug';
  const app = fastify({
    loggerInstance: core.log as FastifyBaseLogger,
    // A line for each request would cost a fifth of the rate at the evening rush.
    logController: new LogController({ disableRequestLogging: !logsRequests }),
    childLoggerFactory: (logger, bindings) => (logsRequests ? logger.child(bindings) : logger),
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: 120_000,
    frameworkErrors: sendError,
  });
  admitInTurn(app.server, core.crowd);
  drainOnClose(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ message: 'There is nothing at this address.' }),
  );
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'MBA Prep', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });
  await app.register(async (api) => {
    await acceptBodies(api);
    serveApi(api, core, [health, ...routes]);
  });
  await app.register((scope) => serveSockets(scope, core));
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app'));
  if (sites.app) await serveSite(app, '/app', sites.app);
  if (sites.admin) await serveSite(app, '/admin', sites.admin);
  return app;
}
