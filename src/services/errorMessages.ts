import { RecordNotFoundError } from '../db/readRecords';
import { i18n } from '../i18n';
import { en } from '../i18n/locales/en';
import { ApiError, NetworkError } from './api/errors';
import { RefusedFileError } from './RefusedFileError';

// SQLite's, Android's and iOS's wording. Expo's modules expose no error code for a full disk.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|out of space|enough space/i;

/** Reads only the innermost cause, because a query error's own message quotes the user's text. */
export function isStorageFullError(error: unknown): boolean {
  if (error instanceof Error && error.cause) return isStorageFullError(error.cause);
  return STORAGE_FULL_PATTERN.test(String(error));
}

/** Returns the translated text to show for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return translateExpectedError(error) ?? i18n.t('errors.unexpected');
}

/** Sync runs only while the device is online, so an unreachable server does not mean "You are offline". */
export function getSyncErrorMessage(error: unknown): string {
  return error instanceof NetworkError ? i18n.t('errors.serverUnreachable') : getErrorMessage(error);
}

/** An expected error comes from the network, the server or the device, and not from a defect. */
export function isExpectedError(error: unknown): boolean {
  return translateExpectedError(error) !== null;
}

function translateExpectedError(error: unknown): string | null {
  if (error instanceof NetworkError) return i18n.t(`errors.network.${error.reason}`);
  if (error instanceof ApiError) return translateServerError(error);
  if (error instanceof RecordNotFoundError) return i18n.t('errors.recordNotFound');
  if (error instanceof RefusedFileError) return error.message;
  return isStorageFullError(error) ? i18n.t('errors.storageFull') : null;
}

/** Falls back to the server's own message for a code that has no translation. */
export function translateServerError({ code, message }: { code: string; message: string }): string {
  return hasTranslation(code) ? i18n.t(`errors.server.${code}`) : message;
}

function hasTranslation(code: string): code is keyof typeof en.errors.server {
  return code in en.errors.server;
}
