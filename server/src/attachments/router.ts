import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { Router, type Request, type Response } from 'express';
import { attachmentIdsSchema, uploadFieldsSchema } from '../../../protocol/attachments';
import { getUserId } from '../auth/authentication';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/input';
import {
  deletePhoto,
  findMissingPhotos,
  getPhotoKey,
  isRestoredPhoto,
  savePhoto,
  type PhotoId,
} from './photos';
import { assertJpeg, createUploadParser } from './upload';

export function createAttachmentsRouter(context: ServerContext): Router {
  const router = Router();

  async function saveUpload(userId: string, fields: unknown, file: Express.Multer.File) {
    const photoId = { userId, attachmentId: parseInput(uploadFieldsSchema, fields).attachmentId };
    await assertJpeg(file.path);
    const { isNew } = await savePhoto(context, photoId, file);
    return { isNew, remotePath: getPhotoKey(photoId) };
  }

  router.post(
    '/attachments',
    createUploadParser(context.config.mediaDirectory),
    async (request, response) => {
      const { body, file } = request;
      if (!file) throw new ApiError('invalid_request', 'The field file is missing.');
      const { isNew, remotePath } = await saveUpload(getUserId(response), body, file).finally(() =>
        rm(file.path, { force: true }),
      );
      response.status(isNew ? 201 : 200).json({ remotePath });
    },
  );

  router.post('/attachments/missing', async (request, response) => {
    const { attachmentIds } = parseInput(attachmentIdsSchema, request.body);
    response.json({ attachmentIds: await findMissingPhotos(context, getUserId(response), attachmentIds) });
  });

  router.get('/attachments/:id', async (request, response) => {
    const file = await context.mediaStore.openFile(getPhotoKey(parsePhotoId(request, response)));
    if (!file) throw new ApiError('not_found');
    response.type('jpeg').set('Content-Length', String(file.byteCount));
    await pipeline(file.stream, response);
  });

  router.delete('/attachments/:id', async (request, response) => {
    const photoId = parsePhotoId(request, response);
    // The request may have been queued before the restore. If it was not, the sweep completes it.
    if (!(await isRestoredPhoto(context, photoId))) await deletePhoto(context, photoId);
    response.status(204).end();
  });

  return router;
}

function parsePhotoId(request: Request, response: Response): PhotoId {
  const { data: attachmentId } = uploadFieldsSchema.shape.attachmentId.safeParse(request.params.id);
  if (!attachmentId) throw new ApiError('not_found');
  return { userId: getUserId(response), attachmentId };
}
