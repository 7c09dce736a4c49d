import createClient, { type Client } from 'openapi-fetch';
import * as v from 'valibot';

import { ApiError } from './errors';
import type { paths } from './schema';

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  getToken?: () => string;
  /** Called when the server refuses the token. */
  onUnauthorized?: (error: ApiError) => void;
  fetch?: (request: Request) => Promise<Response>;
}

const DEFAULT_TIMEOUT_MS = 15_000;

const errorBodySchema = v.object({ code: v.string(), message: v.string() });

/** A fetch for JSON routes that fails unless the whole response, body included, arrives within timeoutMs. */
export function createTimeoutFetch(timeoutMs: number) {
  return async (request: Request): Promise<Response> => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(request, { signal: controller.signal });
      const body = await response.text();
      return new Response(body || null, { status: response.status, headers: response.headers });
    } catch (error) {
      if (controller.signal.aborted) {
        throw new ApiError('timeout', null, `${request.method} ${request.url} exceeded ${timeoutMs} ms`);
      }
      throw new ApiError(
        'network_unavailable',
        null,
        `${request.method} ${request.url} failed: ${String(error)}`,
      );
    } finally {
      clearTimeout(timer);
    }
  };
}

export async function parseErrorResponse(response: Response): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => null);
  return v.is(errorBodySchema, body)
    ? new ApiError(body.code, response.status, body.message)
    : new ApiError('unexpected_response', response.status, `Status ${response.status} without an error code`);
}

/** A client whose methods throw ApiError instead of returning an error. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, getToken, onUnauthorized, fetch = createTimeoutFetch(DEFAULT_TIMEOUT_MS) } = options;
  const client = createClient<paths>({ baseUrl, fetch });
  client.use({
    onRequest({ request }) {
      if (getToken) request.headers.set('Authorization', `Bearer ${getToken()}`);
    },
    async onResponse({ response }) {
      if (response.ok) return;
      const error = await parseErrorResponse(response);
      // A 401 without the API's error body comes from a proxy, and says nothing about the token.
      if (error.status === 401 && error.code !== 'unexpected_response') onUnauthorized?.(error);
      throw error;
    },
  });
  return client;
}

/** The body of a successful response: `await getResponseData(api.GET('/account'))`. */
export async function getResponseData<Data>(
  request: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await request;
  if (data === undefined) {
    throw new ApiError('unexpected_response', response.status, `Status ${response.status} without a body`);
  }
  return data;
}
