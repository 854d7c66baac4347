import multipart from '@fastify/multipart';
import type { FastifyBodyParser, FastifyInstance, FastifyRequest } from 'fastify';
import type { Upload } from '../core/feature';
import { Refusal } from '../core/refusal';
import { errorCode } from '../db/database';
import { megabytes } from './errors';

export async function acceptBodies(app: FastifyInstance): Promise<void> {
  app.removeAllContentTypeParsers();
  // Clients label an empty body in many ways, so whatever is not an upload is read as JSON or nothing.
  const readJson: FastifyBodyParser<string> = (_request, text, done) => {
    let body: unknown;
    try {
      body = text === '' ? undefined : JSON.parse(text);
    } catch {
      return done(new Refusal('invalid', 'The request body is not valid JSON.'));
    }
    done(null, body);
  };
  // The usual type is named because Fastify caches the look-up only for a named one.
  app.addContentTypeParser(['application/json', '*'], { parseAs: 'string' }, readJson);
  await app.register(multipart);
}

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const tooLarge = new Refusal('tooLarge', `The file can be at most ${megabytes(maxBytes)}.`);
  const FORM_OVERHEAD = 64 * 1024;
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD) throw tooLarge;
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (part?.fieldname === 'file') return { name: part.filename, content: await part.toBuffer() };
  } catch (error) {
    if (errorCode(error) === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge;
  }
  throw new Refusal('invalid', 'Send the file as multipart form data, in the field "file".');
}
