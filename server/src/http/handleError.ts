import type { ErrorRequestHandler } from 'express';
import { ApiError } from './ApiError';

/** Socket errors, and PostgreSQL's classes for connection failures, exhausted resources and shutdown. */
const OUTAGE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|53...|57P..)$/;
/** The connection errors of `pg` itself have no code. */
const OUTAGE_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded|Client .* is not queryable)/;

export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  // The request logger reads `response.err`.
  if (!(error instanceof ApiError)) response.err = error;
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const { status, headers, code, message } = toApiError(error);
  response.status(status).set(headers).json({ error: { code, message } });
};

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Express throws this for a path with invalid percent-encoding.
  if (error instanceof URIError) return new ApiError('invalid_request');
  return new ApiError(isOutage(error) ? 'unavailable' : 'internal_error');
}

function isOutage({ code = '', message = '', cause }: Partial<NodeJS.ErrnoException>): boolean {
  if (OUTAGE_CODE_PATTERN.test(code) || OUTAGE_MESSAGE_PATTERN.test(message)) return true;
  return cause ? isOutage(cause) : false;
}
