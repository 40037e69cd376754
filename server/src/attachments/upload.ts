import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { LIMITS } from '../../../protocol/limits';
import { ApiError } from '../http/ApiError';
import { getStagingDirectory } from '../media/staging';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Returns middleware that streams the `file` part to the staging directory and sets `request.file`. */
export function createUploadParser(mediaDirectory: string): RequestHandler {
  const parseMultipart = multer({
    dest: getStagingDirectory(mediaDirectory),
    limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 16, fieldSize: 1024, fieldNestingDepth: 0 },
  }).single('file');

  return (request, response, next) => {
    parseMultipart(request, response, (error?: unknown) => next(error ? mapUploadError(error) : undefined));
  };
}

export async function assertJpeg(filePath: string): Promise<void> {
  const signature = await buffer(createReadStream(filePath, { end: JPEG_SIGNATURE.length - 1 }));
  if (!signature.equals(JPEG_SIGNATURE)) throw new ApiError('invalid_jpeg');
}

function mapUploadError(error: Partial<NodeJS.ErrnoException>): unknown {
  // A failed system call, such as a write to a full disk, is not the client's error.
  if (error.syscall) return error;
  return new ApiError(error.code === 'LIMIT_FILE_SIZE' ? 'photo_too_large' : 'invalid_request');
}
