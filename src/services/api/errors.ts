import type { ErrorCode } from '../../../protocol/errors';

/** The server answered with an error status. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No response arrived. The server may or may not have processed the request. */
export class NetworkError extends Error {
  override name = 'NetworkError';

  constructor(
    readonly reason: 'unreachable' | 'timeout',
    options?: ErrorOptions,
  ) {
    super(`Request failed: ${reason}`, options);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
