import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_credentials: 400,
  invalid_reset_code: 400,
  invalid_jpeg: 400,
  unauthorized: 401,
  quota_exceeded: 403,
  not_found: 404,
  email_taken: 409,
  history_changed: 409,
  account_deleted: 410,
  body_too_large: 413,
  photo_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `code` is any string, because a newer server may send a code that this app does not know. */
export const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
