import { noop } from 'es-toolkit';
import { uploadFieldsSchema } from '../../protocol/attachments';
import { LIMITS } from '../../protocol/limits';
import { pushRequestSchema } from '../../protocol/sync/messages';
import { hasJpegSignature } from '../../src/services/api/httpStorageApi';
import type { StorageApi } from '../../src/types/api';
import type { FileStore } from '../../src/types/storage';
import { parseRequest, requireAccount, type BackendContext, type FakeAccount } from './backendState';
import { createApiError } from './faults';
import { pullRecords, pushRecords } from './memoryRecords';

export function createMemoryStorageApi(context: BackendContext, files: FileStore): StorageApi {
  function handleAccountRequest<Result>(
    accessToken: string,
    handler: (account: FakeAccount) => Result | Promise<Result>,
  ) {
    return context.handleRequest(() => handler(requireAccount(context, accessToken)));
  }

  return {
    async uploadAttachment(accessToken, fields, path) {
      const blob = await files.openBlob(path);
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return handleAccountRequest(accessToken, ({ user, photosById }) => {
        const { attachmentId } = parseRequest(uploadFieldsSchema, fields);
        const fault = context.faults.getFault();
        if (fault === 'forbidden') throw createApiError('quota_exceeded');
        if (fault === 'tooLarge' || bytes.length > LIMITS.photoBytes) throw createApiError('photo_too_large');
        if (!hasJpegSignature(bytes)) throw createApiError('invalid_jpeg');
        photosById.set(attachmentId, bytes);
        return { remotePath: `${user.id}/${attachmentId}.jpg` };
      });
    },

    async downloadAttachment(accessToken, attachmentId, path) {
      const bytes = await handleAccountRequest(accessToken, ({ photosById }) => photosById.get(attachmentId));
      if (!bytes) throw createApiError('not_found');
      await files.writeBytes(path, bytes);
    },

    deleteAttachment: (accessToken, attachmentId) =>
      handleAccountRequest(accessToken, ({ photosById }) => {
        if (!photosById.delete(attachmentId)) throw createApiError('not_found');
      }),

    findMissingAttachments: (accessToken, attachmentIds) =>
      handleAccountRequest(accessToken, ({ photosById }) =>
        attachmentIds.filter((id) => !photosById.has(id)),
      ),

    pullChanges: (accessToken, cursor) =>
      handleAccountRequest(accessToken, ({ recordLog }) => copyAsJson(pullRecords(recordLog, cursor))),

    preparePush: noop,

    pushChanges: (accessToken, request) =>
      handleAccountRequest(accessToken, async ({ recordLog }) => {
        const commit = { time: context.clock.now(), token: context.random.createUuid() };
        const validRequest = parseRequest(pushRequestSchema, copyAsJson(request));
        return copyAsJson(await pushRecords(recordLog, validRequest, commit));
      }),
  };
}

/** As over HTTP, the two sides share no objects, and `undefined` properties are dropped. */
function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
