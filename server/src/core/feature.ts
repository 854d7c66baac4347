import type { Endpoint, Parsed, Reply } from '@mba/domain/api/endpoint';
import type { Core } from './core';
import type { Job } from './scheduler';
import type { Viewer } from './sessions';

/** A reply that is already bytes: a file, or JSON on a path too hot to check against its schema again. */
export class RawReply {
  constructor(
    readonly body: string | Uint8Array,
    readonly headers: Record<string, string> = { 'content-type': 'application/json; charset=utf-8' },
  ) {}
}

export interface Upload {
  name: string;
  content: Buffer;
}

export type Call<E extends Endpoint> = Parsed<E> &
  (E extends { public: true } ? unknown : { viewer: Viewer }) &
  (E extends { upload: object } ? { file: Upload } : unknown) & { acceptsGzip: boolean };

export interface Route {
  endpoint: Endpoint;
  handle(core: Core, call: never): Promise<unknown>;
  readsOwnBody?: true;
}

export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (core: Core, call: Call<E>) => Promise<Reply<E> | RawReply>,
): Route => ({ endpoint, handle });

/** A route whose handler gets the body as unchecked text, to pass to `checkedBody` on another thread. */
export const textRoute = <E extends Endpoint>(
  endpoint: E,
  handle: (core: Core, call: Omit<Call<E>, 'body'> & { body: string | null }) => Promise<RawReply>,
): Route => ({ endpoint, handle, readsOwnBody: true });

/** The reply of a route that has nothing to tell but that its work succeeded. */
export const doneAfter = (work: Promise<unknown>) => work.then(() => ({ ok: true as const }));

export interface Feature {
  routes: Route[];
  jobs?: Job[];
  /** Runs at each start, before the server answers. */
  prepare?(core: Core): Promise<unknown>;
}
