import type { UploadFields, UploadResponse } from '../../protocol/attachments';
import type { AuthSession, Credentials, ResetConfirmation } from '../../protocol/auth';
import type { Language } from '../../protocol/languages';
import type { PullResponse, PushRequest, PushResponse } from '../../protocol/sync/messages';

/** Every method rejects with `ApiError` or `NetworkError`. */
export interface AuthApi {
  register(credentials: Credentials): Promise<AuthSession>;
  login(credentials: Credentials): Promise<AuthSession>;
  refreshSession(refreshToken: string): Promise<AuthSession>;
  logout(refreshToken: string): Promise<void>;
  requestPasswordReset(email: string, mailLanguage: Language): Promise<void>;
  confirmPasswordReset(confirmation: ResetConfirmation): Promise<void>;
  deleteAccount(accessToken: string): Promise<void>;
}

/** Every method rejects with `ApiError` or `NetworkError`. Each `path` is a `FileStore` path. */
export interface StorageApi {
  uploadAttachment(accessToken: string, fields: UploadFields, path: string): Promise<UploadResponse>;
  /** Writes the JPEG to `path`. A failed download leaves no file there. */
  downloadAttachment(accessToken: string, attachmentId: string, path: string): Promise<void>;
  deleteAttachment(accessToken: string, attachmentId: string): Promise<void>;
  /** Returns those of `attachmentIds` that the server has no file for. */
  findMissingAttachments(accessToken: string, attachmentIds: string[]): Promise<string[]>;
  pullChanges(accessToken: string, cursor: string | null): Promise<PullResponse>;
  /** Encodes `changes` ahead of the `pushChanges` call that sends the same array. */
  preparePush(changes: PushRequest['changes']): void;
  pushChanges(accessToken: string, request: PushRequest): Promise<PushResponse>;
}

/** Runs `request` with the current access token. After a 401 it refreshes once and runs it again. */
export type AuthorizeRequest = <Result>(request: (accessToken: string) => Promise<Result>) => Promise<Result>;
