import type { z } from 'zod';

/** One route, declared once: the server validates and documents by it, and the clients take their types from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. Everything under /admin/api is for admins alone. */
  path: string;
  summary: string;
  /** Routes need a signed-in user unless they say otherwise. */
  public?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The route takes one file, in the multipart field `file`. */
  upload?: { maxBytes: number };
  reply: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(declaration: E): E => declaration;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type Input<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What the server's handler receives. */
export type Parsed<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type Reply<E extends Endpoint> = z.output<E['reply']>;

export function pathOf({ path }: Endpoint, params: unknown = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ''),
  );
}

/** Every reply carries the server's clock, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';
