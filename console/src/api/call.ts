import { failure } from '@mba/domain/api/common';
import { type Endpoint, type Input, pathOf, type Reply, SERVER_TIME_HEADER } from '@mba/domain/api/endpoint';
import axios, { isAxiosError } from 'axios';
import { useSession } from './session';

const TIMEOUT_MS = 120_000;

let clockOffset = 0;

/** The server's time, as of its last reply. */
export const serverNow = (): number => Date.now() + clockOffset;

/** A failed request, in words for the admin. `status` is absent when no answer came. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export type CallInput<E extends Endpoint> = Input<E> &
  (E extends { upload: object } ? { file: File } : unknown);
export type CallArguments<E extends Endpoint> = keyof CallInput<E> extends never ? [] : [CallInput<E>];

export const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return new ApiError('The server did not answer. Check your connection and try again.');
  const message = failure.safeParse(response.data).data?.message;
  return new ApiError(message ?? `The server answered ${response.status}. Try again.`, response.status);
}

/** `call(getQuestion, { params: { id } })`. An upload takes `file` beside `params` and `query`. */
export async function call<E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E>): Promise<Reply<E>> {
  const { params, query, body, file } = (input ?? {}) as Record<string, unknown> & { file?: File };
  const { token } = useSession.getState();
  if (file && endpoint.upload && file.size > endpoint.upload.maxBytes) {
    throw new ApiError(`A file can be at most ${megabytes(endpoint.upload.maxBytes)}.`, 413);
  }
  try {
    const { data, headers } = await axios.request<Reply<E>>({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      data: file ? axios.toFormData({ file }) : body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: TIMEOUT_MS,
    });
    clockOffset = Number(headers[SERVER_TIME_HEADER]) - Date.now() || 0;
    return data;
  } catch (error) {
    const refusal = toApiError(error);
    if (refusal.status === 401 && token === useSession.getState().token) useSession.setState({ token: null });
    throw refusal;
  }
}
