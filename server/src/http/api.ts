import { failure } from '@mba/domain/api/common';
import { type Endpoint, SERVER_TIME_HEADER } from '@mba/domain/api/endpoint';
import type { FastifyInstance, FastifyRequest, FastifySchema, FastifySchemaCompiler } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Core } from '../core/core';
import { RawReply, type Route } from '../core/feature';
import { checked, checkedBody } from '../core/input';
import { Refusal } from '../core/refusal';
import { authenticate, type Viewer } from '../core/sessions';
import { readUpload } from './bodies';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

const schemaOf = ({
  summary,
  params,
  query,
  body,
  upload,
  reply,
  public: open,
}: Endpoint): FastifySchema => ({
  summary,
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  ...(upload && { consumes: ['multipart/form-data'], description: 'Takes one file, in the field `file`.' }),
  ...(open && { security: [] }),
  response: { 200: reply, default: failure },
});

/** Every route needs a session unless it is declared public, and every admin route needs an admin. */
function guardOf(core: Core, endpoint: Endpoint) {
  const forAdmins = endpoint.path.startsWith('/admin/');
  return async (request: FastifyRequest) => {
    request.viewer = await authenticate(core, request.headers.authorization?.replace(/^bearer +/i, '') ?? '');
    if (forAdmins && request.viewer.role !== 'admin')
      throw new Refusal('forbidden', 'Only an admin can do this.');
  };
}

const validatorsOf =
  ({ readsOwnBody }: Route): FastifySchemaCompiler<z.ZodType> =>
  ({ schema, httpPart }) => {
    if (httpPart === 'body' && readsOwnBody) return (text) => ({ value: text });
    const check = httpPart === 'body' ? checkedBody : checked;
    return (given) => {
      const value = check(schema, given);
      return value instanceof Refusal ? { error: value } : { value };
    };
  };

export function serveApi(app: FastifyInstance, core: Core, routes: Route[]): void {
  app.decorateRequest('viewer', null);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, core.now());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });

  for (const route of routes) {
    const { endpoint, handle } = route;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      validatorCompiler: validatorsOf(route) as FastifySchemaCompiler<FastifySchema>,
      onRequest: endpoint.public ? [] : guardOf(core, endpoint),
      async handler(request, reply) {
        const { viewer, params, query, body } = request;
        const file = endpoint.upload && (await readUpload(request, endpoint.upload.maxBytes));
        const acceptsGzip = request.headers['accept-encoding']?.includes('gzip') ?? false;
        const result = await handle(core, { viewer, params, query, body, file, acceptsGzip } as never);
        if (!(result instanceof RawReply)) return result;
        reply.headers(result.headers);
        return result.body;
      },
    });
  }
}
