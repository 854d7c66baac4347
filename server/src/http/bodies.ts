import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Upload } from '../core/feature';
import { Refusal } from '../core/refusal';
import { errorCode } from '../db/database';
import { megabytes } from './errors';

export async function acceptBodies(app: FastifyInstance): Promise<void> {
  app.removeAllContentTypeParsers();
  // Clients label an empty body in many ways, so whatever is not an upload is kept as text, to be read as JSON.
  // The usual type is named because Fastify caches the look-up only for a named one.
  app.addContentTypeParser(['application/json', '*'], { parseAs: 'string' }, (_request, text, done) =>
    done(null, text),
  );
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
