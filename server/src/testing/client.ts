import { type Endpoint, type Input, pathOf, type Reply } from '@mba/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';

export type Request<E extends Endpoint> = Partial<Input<E>> & {
  file?: { name: string; content: string | Uint8Array };
};

/** Calls the real routes as one user, or as nobody. */
export function clientOf(http: () => FastifyInstance, token?: string) {
  /** Any status. `message` is an error's. */
  async function send(
    endpoint: Endpoint,
    input: { params?: unknown; query?: unknown; body?: unknown; file?: Request<Endpoint>['file'] } = {},
  ) {
    let payload = input.body as object | undefined;
    if (input.file) {
      const form = (payload = new FormData());
      form.set('file', new Blob([Buffer.from(input.file.content)]), input.file.name);
    }
    const query = Object.entries(input.query ?? {}).filter(([, value]) => value !== undefined);
    const response = await http().inject({
      method: endpoint.method,
      url: pathOf(endpoint, input.params),
      query: Object.fromEntries(query.map(([name, value]) => [name, String(value)])),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      payload,
    });
    const isJson = String(response.headers['content-type']).includes('json');
    const body: unknown = isJson ? response.json() : response.rawPayload;
    return { status: response.statusCode, message: (body as { message?: string }).message, body, response };
  }

  /** The reply, checked against its schema. Throws "409 The message." on a refusal. */
  async function call<E extends Endpoint>(endpoint: E, input: Request<E> = {}): Promise<Reply<E>> {
    const { status, message, body } = await send(endpoint, input);
    if (status !== 200) throw new Error(`${status} ${message}`);
    return endpoint.reply.parse(body) as Reply<E>;
  }

  return { send, call };
}
