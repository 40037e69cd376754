import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../../../protocol/errors';
import { LIMITS } from '../../../protocol/limits';

const MEGABYTE = 1024 ** 2;

export const MESSAGE_BY_ERROR_CODE: Record<ErrorCode, string> = {
  invalid_request: 'The server could not read the request.',
  invalid_credentials: 'The e-mail address or password is wrong.',
  invalid_reset_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_jpeg: 'The file is not a JPEG photo.',
  unauthorized: 'Your session has ended. Sign in again.',
  quota_exceeded: 'This account has used all of its photo storage. Delete photos to make room.',
  not_found: 'Not found.',
  email_taken: 'An account with this e-mail address already exists.',
  history_changed: 'The server was restored from a backup.',
  account_deleted: 'This account has been deleted.',
  body_too_large: `The request is larger than ${LIMITS.jsonBodyBytes / MEGABYTE} MB.`,
  photo_too_large: `The photo is larger than ${LIMITS.photoBytes / MEGABYTE} MB.`,
  rate_limited: 'Too many attempts. Try again later.',
  internal_error: 'Something went wrong on the server. Try again later.',
  unavailable: 'The server is unavailable right now. Try again shortly.',
};

/** An expected failure. Its message is shown to the user. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message = MESSAGE_BY_ERROR_CODE[code],
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}
