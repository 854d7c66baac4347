import { generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastify, { type FastifyInstance } from 'fastify';
import { afterAll, beforeEach } from 'vitest';

export type Form = Record<string, string>;

/** An outside service on loopback, with a folder for its keys. Set `down` and it answers 500 until the next test. */
export async function standIn(addRoutes: (http: FastifyInstance) => void) {
  const http = fastify({ routerOptions: { maxParamLength: 2000 } });
  const folder = mkdtempSync(join(tmpdir(), 'mba-stand-in-'));
  const service = {
    url: '',
    down: false,
    folder,
    save(name: string, content: string | Uint8Array) {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
  };
  http.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, text, done) =>
    done(null, Object.fromEntries(new URLSearchParams(String(text)))),
  );
  http.addHook('onRequest', async (_, reply) => (service.down ? reply.code(500).send() : undefined));
  addRoutes(http);
  service.url = await http.listen({ host: '127.0.0.1', port: 0 });
  beforeEach(() => void (service.down = false));
  afterAll(async () => {
    await http.close();
    rmSync(folder, { recursive: true });
  });
  return service;
}

function withPem(keys: KeyPairKeyObjectResult) {
  return { ...keys, pem: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString() };
}

export const ellipticKeys = () => withPem(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
export const rsaKeys = () => withPem(generateKeyPairSync('rsa', { modulusLength: 2048 }));
