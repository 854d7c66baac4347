import { LIMITS } from '@mba/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, type RefusalKind } from '../core/refusal';
import { driverError, errorCode, isOutage } from '../db/database';

const STATUSES: Record<RefusalKind, number> = {
  invalid: 400,
  signedOut: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  tooLarge: 413,
  tooOften: 429,
  unavailable: 503,
};

const FOREIGN_KEY_VIOLATION = '23503';

export const megabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`;

function explain(error: FastifyError): [status: number, message: string] {
  if (error instanceof Refusal) return [STATUSES[error.kind], error.message];
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return [413, `A request can be at most ${megabytes(LIMITS.requestBytes)}.`];
  }
  if (error.code === 'FST_ERR_BAD_URL') return [400, 'This address holds a % escape that cannot be read.'];
  if (error.statusCode && error.statusCode < 500) return [error.statusCode, error.message];
  if (errorCode(error) === FOREIGN_KEY_VIOLATION) return [409, 'Something that this needs has been deleted.'];
  if (isOutage(error)) return [503, 'The server is busy or restarting. Try again in a moment.'];
  return [500, 'Something went wrong on our side. Try again in a moment.'];
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const [status, message] = explain(error);
  if (status >= 500)
    request.log.error({ err: driverError(error), route: request.routeOptions.url }, 'request failed');
  void reply.code(status).send({ message });
}
