import { attempt } from 'es-toolkit';
import type { ZodType } from 'zod';
import { errorBodySchema, type ErrorCode } from '../../../protocol/errors';
import { ApiError, NetworkError } from './errors';

const NETWORK_AUTHENTICATION_REQUIRED = 511;

export interface RequestContent {
  headers?: Record<string, string>;
  body?: BodyInit;
}

export interface HttpRequest extends RequestContent {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  accessToken?: string;
  /** Replaces the Accept-Language header that the platform derives from the device's languages. */
  language?: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
}

/** Reads a 2xx response. It must throw if the response is not the API's, such as a captive portal's page. */
export type ResponseReader<Result> = (response: Response) => Promise<Result>;

export function createHttpClient(baseUrl: string) {
  const urlPrefix = baseUrl.replace(/\/$/, '');

  return async function sendRequest<Result>(
    { method, path, accessToken, language, headers, body, timeoutMs }: HttpRequest,
    readResponse: ResponseReader<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(urlPrefix + path, {
        method,
        headers: {
          ...headers,
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(language && { 'Accept-Language': language }),
        },
        body,
        cache: 'no-store',
        credentials: 'omit',
        // The API never redirects, and following a redirect could resend a password to another host.
        redirect: 'error',
        signal: controller.signal,
      });
      if (!response.ok) throw await readError(response);
      return await readResponse(response);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new NetworkError(controller.signal.aborted ? 'timeout' : 'unreachable', { cause: error });
    } finally {
      clearTimeout(timer);
    }
  };
}

export function createJsonReader<Result>(schema: ZodType<Result>): ResponseReader<Result> {
  return async (response) => schema.parse(await response.json());
}

export async function readEmptyResponse(response: Response): Promise<void> {
  await response.text();
  if (response.status !== 202 && response.status !== 204) {
    throw new Error(`Expected status 202 or 204, received ${response.status}`);
  }
}

async function readError(response: Response): Promise<Error> {
  const { status } = response;
  const text = await response.text();
  const [, body] = attempt(() => errorBodySchema.parse(JSON.parse(text)));
  if (body) return new ApiError(status, body.error.code, body.error.message);

  const message = `Received status ${status} without an API error body`;
  const code = getProxyErrorCode(status);
  return code ? new ApiError(status, code, message) : new Error(message);
}

/**
 * Returns the code for a status that the server's reverse proxy may send. Any other status counts as no
 * response, so that a firewall's 401, 404 or 410 cannot end a session, complete a delete or erase data.
 */
function getProxyErrorCode(status: number): ErrorCode | null {
  if (status === 413) return 'body_too_large';
  if (status === 429) return 'rate_limited';
  return status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED ? 'unavailable' : null;
}
