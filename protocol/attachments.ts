import { z } from 'zod';
import { LIMITS } from './limits';

export const uploadFieldsSchema = z.object({ attachmentId: z.uuid(), entryId: z.uuid() });

export const uploadResponseSchema = z.object({ remotePath: z.string() });

/** Request and response body of `POST /attachments/missing`. */
export const attachmentIdsSchema = z.object({
  attachmentIds: z.array(z.uuid()).max(LIMITS.attachmentIdsPerCheck),
});

export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type UploadResponse = z.infer<typeof uploadResponseSchema>;
