import { z } from 'zod';
import { attachmentIdsSchema, uploadFieldsSchema, uploadResponseSchema } from '../../../protocol/attachments';
import {
  authSessionSchema,
  loginSchema,
  refreshTokenSchema,
  registerSchema,
  resetConfirmationSchema,
  resetRequestSchema,
} from '../../../protocol/auth';
import type { ErrorCode } from '../../../protocol/errors';
import { pullQuerySchema } from '../../../protocol/sync/messages';
import { documentedPushRequestSchema, documentedPushResponseSchema, pullResponseSchema } from './syncSchemas';

export interface Body {
  schema: z.ZodType;
  /** Defaults to JSON. */
  mediaType?: string;
}

export interface Operation {
  method: 'get' | 'post' | 'delete';
  path: string;
  summary: string;
  requiresToken?: boolean;
  pathParameters?: z.ZodObject;
  queryParameters?: z.ZodObject;
  request?: Body;
  successStatuses: number[];
  response?: Body;
  /** In addition to the errors that follow from `requiresToken` and `request`. */
  errorCodes?: ErrorCode[];
}

const jpegSchema = z.file().mime('image/jpeg');
const attachmentPathSchema = z.object({ id: uploadFieldsSchema.shape.attachmentId });

export const OPERATIONS: Operation[] = [
  {
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    request: { schema: registerSchema },
    successStatuses: [201],
    response: { schema: authSessionSchema },
    errorCodes: ['email_taken', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    request: { schema: loginSchema },
    successStatuses: [200],
    response: { schema: authSessionSchema },
    errorCodes: ['invalid_credentials', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Replace both tokens of a sign-in',
    request: { schema: refreshTokenSchema },
    successStatuses: [200],
    response: { schema: authSessionSchema },
    errorCodes: ['unauthorized', 'account_deleted'],
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End a sign-in',
    request: { schema: refreshTokenSchema },
    successStatuses: [204],
  },
  {
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Mail a reset code, in the language of Accept-Language, if the address has an account',
    request: { schema: resetRequestSchema },
    successStatuses: [202],
    errorCodes: ['rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/reset-password/confirm',
    summary: 'Set a new password and end every sign-in',
    request: { schema: resetConfirmationSchema },
    successStatuses: [204],
    errorCodes: ['invalid_reset_code', 'rate_limited'],
  },
  {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account with all its records and photos',
    requiresToken: true,
    successStatuses: [204],
  },
  {
    method: 'post',
    path: '/attachments',
    summary: 'Store a photo, replacing any with the same id',
    requiresToken: true,
    request: { schema: uploadFieldsSchema.extend({ file: jpegSchema }), mediaType: 'multipart/form-data' },
    successStatuses: [200, 201],
    response: { schema: uploadResponseSchema },
    errorCodes: ['invalid_jpeg', 'quota_exceeded', 'photo_too_large'],
  },
  {
    method: 'post',
    path: '/attachments/missing',
    summary: 'List which of the given attachments have no stored photo',
    requiresToken: true,
    request: { schema: attachmentIdsSchema },
    successStatuses: [200],
    response: { schema: attachmentIdsSchema },
  },
  {
    method: 'get',
    path: '/attachments/{id}',
    summary: 'Download a photo',
    requiresToken: true,
    pathParameters: attachmentPathSchema,
    successStatuses: [200],
    response: { schema: jpegSchema, mediaType: 'image/jpeg' },
    errorCodes: ['not_found'],
  },
  {
    method: 'delete',
    path: '/attachments/{id}',
    summary: 'Delete a photo',
    requiresToken: true,
    pathParameters: attachmentPathSchema,
    successStatuses: [204],
    errorCodes: ['not_found'],
  },
  {
    method: 'get',
    path: '/sync/changes',
    summary: 'Pull a page of the records changed since the cursor',
    requiresToken: true,
    queryParameters: pullQuerySchema,
    successStatuses: [200],
    response: { schema: pullResponseSchema },
    errorCodes: ['invalid_request', 'history_changed'],
  },
  {
    method: 'post',
    path: '/sync/changes',
    summary: 'Push a batch of changes, each applied at most once',
    requiresToken: true,
    request: { schema: documentedPushRequestSchema },
    successStatuses: [200],
    response: { schema: documentedPushResponseSchema },
    errorCodes: ['history_changed'],
  },
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    successStatuses: [200],
    response: { schema: z.object({ status: z.literal('ok') }) },
  },
  {
    method: 'get',
    path: '/openapi.json',
    summary: 'Get this document',
    successStatuses: [200],
    response: { schema: z.looseObject({}) },
  },
];
