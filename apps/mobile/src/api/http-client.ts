import type { ErrorBody } from '@tutor/domain';
import type { Network } from '../adapters/core/core-adapters';
import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export type ApiRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  headers?: Record<string, string>;
  timeoutMs?: number;
};

/** Both methods reject with an `ApiError` or a `NetworkError`. */
export type HttpClient = {
  sendRequest<Body = unknown>(request: ApiRequest): Promise<Body>;
  uploadJpeg(signedUrl: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
};

type JsonResponse = { status: number; body: { error?: ErrorBody } | null };

export function createHttpClient(apiUrl: string, network: Network): HttpClient {
  async function fetchJson(url: string, init: RequestInit, timeoutMs: number): Promise<JsonResponse> {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await network.fetch(url, { ...init, signal: abortController.signal });
      // Every response of this API has the header. A captive portal can answer 200 with JSON of its own.
      if (!response.headers.has('X-Request-Id')) throw new Error('The response has no X-Request-Id header');
      return { status: response.status, body: (await response.json()) as JsonResponse['body'] };
    } catch (cause) {
      throw new NetworkError(`The ${init.method} request received no API response`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  async function fetchBody<Body>(url: string, init: RequestInit, timeoutMs: number): Promise<Body> {
    const { status, body } = await fetchJson(url, init, timeoutMs);
    if (status < 300) return body as Body;
    if (body?.error?.code) throw new ApiError(status, body.error);
    throw new NetworkError(`The ${init.method} request received status ${status} without an error code`);
  }

  return {
    sendRequest({ method, path, body, headers, timeoutMs = DEFAULT_TIMEOUT_MS }) {
      const init = {
        method,
        headers: { 'Content-Type': 'application/json', ...headers },
        body: body && JSON.stringify(body),
      };
      return fetchBody(`${apiUrl}${path}`, init, timeoutMs);
    },
    async uploadJpeg(signedUrl, bytes) {
      await fetchBody(
        signedUrl,
        { method: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, body: bytes },
        UPLOAD_TIMEOUT_MS,
      );
    },
  };
}
