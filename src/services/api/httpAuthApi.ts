import { authSessionSchema } from '../../../protocol/auth';
import type { AuthApi } from '../../types/api';
import { createHttpClient, createJsonReader, readEmptyResponse, type ResponseReader } from './httpClient';
import { encodeJson } from './jsonBody';

export const AUTH_TIMEOUT_MS = 15_000;

const readSession = createJsonReader(authSessionSchema);

export function createHttpAuthApi(baseUrl: string): AuthApi {
  const sendRequest = createHttpClient(baseUrl);

  function postJson<Result>(
    path: string,
    body: unknown,
    readResponse: ResponseReader<Result>,
    language?: string,
  ) {
    return sendRequest(
      { method: 'POST', path, language, timeoutMs: AUTH_TIMEOUT_MS, ...encodeJson(body) },
      readResponse,
    );
  }

  return {
    register: (credentials) => postJson('/auth/register', credentials, readSession),
    login: (credentials) => postJson('/auth/login', credentials, readSession),
    refreshSession: (refreshToken) => postJson('/auth/refresh', { refreshToken }, readSession),
    logout: (refreshToken) => postJson('/auth/logout', { refreshToken }, readEmptyResponse),
    requestPasswordReset: (email, mailLanguage) =>
      postJson('/auth/reset-password', { email }, readEmptyResponse, mailLanguage),
    confirmPasswordReset: (confirmation) =>
      postJson('/auth/reset-password/confirm', confirmation, readEmptyResponse),
    deleteAccount: (accessToken) =>
      sendRequest(
        { method: 'DELETE', path: '/account', accessToken, timeoutMs: AUTH_TIMEOUT_MS },
        readEmptyResponse,
      ),
  };
}
