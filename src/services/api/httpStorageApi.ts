import { chunk } from 'es-toolkit';
import { z } from 'zod';
import { attachmentIdsSchema, uploadResponseSchema } from '../../../protocol/attachments';
import { LIMITS } from '../../../protocol/limits';
import { pushResponseSchema, type PulledRecord, type Tombstone } from '../../../protocol/sync/messages';
import type { StorageApi } from '../../types/api';
import type { FileStore } from '../../types/storage';
import { createHttpClient, createJsonReader, readEmptyResponse } from './httpClient';
import { encodeJson, prepareJsonBody, type PreparedBody } from './jsonBody';

const SMALL_REQUEST_TIMEOUT_MS = 30_000;
const SYNC_PAGE_TIMEOUT_MS = 90_000;
/** Enough for a 2 MB photo at 100 kbit/s. */
const PHOTO_TIMEOUT_MS = 180_000;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const JPEG_END_MARKER = [0xff, 0xd9];

/** Checks the envelope only. A page holds thousands of records, which the server validated on push. */
const pullEnvelopeSchema = z.object({
  records: z.record(z.string(), z.custom<PulledRecord[]>(Array.isArray)),
  tombstones: z.custom<Tombstone[]>(Array.isArray),
  cursor: z.string(),
  hasMore: z.boolean(),
});

const pushEnvelopeSchema = pushResponseSchema.extend({ page: pullEnvelopeSchema.optional() });

export function createHttpStorageApi(baseUrl: string, files: FileStore): StorageApi {
  const sendRequest = createHttpClient(baseUrl);
  const bodyByChanges = new WeakMap<unknown[], PreparedBody>();

  return {
    async uploadAttachment(accessToken, { attachmentId, entryId }, path) {
      const body = new FormData();
      body.append('attachmentId', attachmentId);
      body.append('entryId', entryId);
      body.append('file', await files.openBlob(path), `${attachmentId}.jpg`);
      return sendRequest(
        { method: 'POST', path: '/attachments', accessToken, timeoutMs: PHOTO_TIMEOUT_MS, body },
        createJsonReader(uploadResponseSchema),
      );
    },

    async downloadAttachment(accessToken, attachmentId, path) {
      const bytes = await sendRequest(
        { method: 'GET', path: getAttachmentRoute(attachmentId), accessToken, timeoutMs: PHOTO_TIMEOUT_MS },
        readJpeg,
      );
      await files.writeBytes(path, bytes);
    },

    deleteAttachment(accessToken, attachmentId) {
      const path = getAttachmentRoute(attachmentId);
      return sendRequest(
        { method: 'DELETE', path, accessToken, timeoutMs: SMALL_REQUEST_TIMEOUT_MS },
        readEmptyResponse,
      );
    },

    async findMissingAttachments(accessToken, attachmentIds) {
      const missingIds: string[] = [];
      for (const batch of chunk(attachmentIds, LIMITS.attachmentIdsPerCheck)) {
        const content = encodeJson({ attachmentIds: batch });
        const response = await sendRequest(
          {
            method: 'POST',
            path: '/attachments/missing',
            accessToken,
            timeoutMs: SMALL_REQUEST_TIMEOUT_MS,
            ...content,
          },
          createJsonReader(attachmentIdsSchema),
        );
        missingIds.push(...response.attachmentIds);
      }
      return missingIds;
    },

    pullChanges(accessToken, cursor) {
      const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
      return sendRequest(
        { method: 'GET', path: `/sync/changes${query}`, accessToken, timeoutMs: SYNC_PAGE_TIMEOUT_MS },
        createJsonReader(pullEnvelopeSchema),
      );
    },

    preparePush(changes) {
      bodyByChanges.set(changes, prepareJsonBody({ changes }));
    },

    pushChanges(accessToken, { changes, ...envelope }) {
      const completeBody = bodyByChanges.get(changes) ?? prepareJsonBody({ changes });
      const content = completeBody(envelope);
      return sendRequest(
        { method: 'POST', path: '/sync/changes', accessToken, timeoutMs: SYNC_PAGE_TIMEOUT_MS, ...content },
        createJsonReader(pushEnvelopeSchema),
      );
    },
  };
}

function getAttachmentRoute(attachmentId: string): string {
  return `/attachments/${encodeURIComponent(attachmentId)}`;
}

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** A proxy may drop Content-Length, or compress the body so that the header no longer describes it. */
function isCompleteJpeg(bytes: Uint8Array, headers: Headers): boolean {
  const declaredLength = headers.has('Content-Encoding') ? null : headers.get('Content-Length');
  if (declaredLength !== null) return bytes.length === Number(declaredLength);
  return JPEG_END_MARKER.every(
    (byte, index) => bytes[bytes.length - JPEG_END_MARKER.length + index] === byte,
  );
}

async function readJpeg(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!hasJpegSignature(bytes)) throw new Error('The response body is not a JPEG');
  // On Android, Expo's fetch resolves with the bytes received so far if the connection drops or is aborted.
  if (!isCompleteJpeg(bytes, response.headers))
    throw new Error(`The JPEG is truncated at ${bytes.length} bytes`);
  return bytes;
}
