import createClient, { type Client } from 'openapi-fetch';

import { AppError } from '../../domain/AppError';
import type { Schemas } from '../../domain/records';
import type { paths } from '../../generated/schema';
import type { ServerConnection } from './ServerConnection';

const DEFAULT_TIMEOUT_MS = 60_000;

export type ApiClient = Client<paths>;

interface ApiReply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** A refusal in the API's own error shape. Any other failure is the AppError `unreachable`. */
export class ApiError extends AppError {
  constructor(
    readonly status: number,
    { code, message }: Schemas['Error'],
  ) {
    super(code, message);
  }
}

export function createApiClient(
  server: ServerConnection,
  getToken: () => string | null,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): ApiClient {
  function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token !== null) request.headers.set('Authorization', `Bearer ${token}`);
    return server.fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
  }
  return createClient<paths>({ baseUrl: server.baseUrl, fetch: sendRequest });
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Returns the body of a successful reply, and throws an AppError for every other outcome. */
export async function unwrapReply<Data>(pendingReply: Promise<ApiReply<Data>>): Promise<Data> {
  const { data, error, response } = await pendingReply.catch((cause: unknown) => {
    throw new AppError('unreachable', `The request failed: ${String(cause)}`);
  });
  // A captive portal answers any request with 200 and HTML.
  const isHtml = response.headers.get('Content-Type')?.includes('text/html');
  if (response.ok && !isHtml) return data as Data;
  if (isErrorBody(error)) throw new ApiError(response.status, error);
  if (response.status === 413) {
    throw new ApiError(413, { code: 'too_large', message: 'A proxy refused the request size.' });
  }
  throw new AppError('unreachable', `Status ${response.status} came without an API body.`, {
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || 0,
  });
}
