import { type Endpoint, pathOf, type Reply } from '@mba/domain/api/endpoint';
import type { Request } from './client';

/** A reply other than 200. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(`${status} ${message}`);
  }
}

/** Calls a server in another process, over its socket, as one user or as nobody. */
export function remoteClient(origin: string, token?: string) {
  async function call<E extends Endpoint>(endpoint: E, input: Request<E> = {}): Promise<Reply<E>> {
    const { params, query, body } = input as {
      params?: unknown;
      query?: Record<string, string>;
      body?: unknown;
    };
    const form = new FormData();
    if (input.file) form.set('file', new Blob([Buffer.from(input.file.content)]), input.file.name);
    const response = await fetch(`${origin}${pathOf(endpoint, params)}?${new URLSearchParams(query)}`, {
      method: endpoint.method,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      body: input.file ? form : JSON.stringify(body),
    });
    const reply = await response.json();
    if (!response.ok) throw new Refused(response.status, (reply as { message: string }).message);
    return endpoint.reply.parse(reply) as Reply<E>;
  }
  return { call };
}
