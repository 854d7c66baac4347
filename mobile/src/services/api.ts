import { failure } from '@mba/domain/api/common';
import { pathOf, SERVER_TIME_HEADER, type Endpoint, type Input, type Reply } from '@mba/domain/api/endpoint';
import axios, { type AxiosResponse } from 'axios';
import { ApiError } from '@/src/lib/api-error';
import { SERVER_URL } from '@/src/platform/server-url';
import { expireSession, useSession } from '@/src/stores/session';
import { noteServerTime } from './server-clock';

export { ApiError, errorMessage } from '@/src/lib/api-error';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export const http = axios.create({ baseURL: SERVER_URL, validateStatus: null });

/** The full address of a path that the server gave, such as an image's. */
export const serverUrl = (path: string) => SERVER_URL + path;

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** The multipart body of an upload. */
  form?: FormData;
}

type CallArguments<E extends Endpoint> = keyof Input<E> extends never
  ? [input?: Record<string, never>, options?: CallOptions]
  : [input: Input<E>, options?: CallOptions];

function readReply(endpoint: Endpoint, { status, data }: AxiosResponse<unknown>): unknown {
  const succeeded = status >= 200 && status < 300;
  if (succeeded) {
    const reply = endpoint.reply.safeParse(data);
    if (reply.success) return reply.data;
    if (typeof data === 'object')
      throw new ApiError(status, 'The app could not read the reply. It may need an update.');
  } else {
    const refusal = failure.safeParse(data);
    if (refusal.success) throw new ApiError(status, refusal.data.message);
  }
  // A Wi-Fi login page or a proxy answered. Taking its word would drop queued work.
  throw new ApiError(null);
}

/** Calls the API as the signed-in user. Resolves to the checked reply, or rejects with an ApiError. */
export async function call<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E>
): Promise<Reply<E>> {
  const { params, query, body }: { params?: unknown; query?: unknown; body?: unknown } = input ?? {};
  const token = endpoint.public ? undefined : useSession.getState().session?.token;
  const data = options?.form ?? body;
  const response = await http
    .request<unknown>({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      data,
      // axios would label an empty POST as a form, which the server refuses.
      headers: {
        Authorization: token && `Bearer ${token}`,
        ...(data === undefined && { 'Content-Type': false }),
        ...(options?.form && { 'Content-Type': 'multipart/form-data' }),
      },
      signal: options?.signal,
      timeout: options?.timeoutMs ?? (endpoint.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
    })
    .catch(() => {
      throw new ApiError(null);
    });

  const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
  if (serverTime > 0) noteServerTime(serverTime);
  if (response.status === 401 && token && failure.safeParse(response.data).success) expireSession(token);
  return readReply(endpoint, response) as Reply<E>;
}
