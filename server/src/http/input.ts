import express, { type RequestHandler } from 'express';
import type { z } from 'zod';
import { LIMITS } from '../../../protocol/limits';
import { ApiError } from './ApiError';

const MAX_CONTENT_LENGTH = 2 * LIMITS.photoBytes;

const LABEL_BY_FIELD = new Map([
  ['', 'The request body'],
  ['email', 'The e-mail address'],
  ['password', 'The password'],
  ['code', 'The code'],
]);

const jsonParser = express.json({ limit: LIMITS.jsonBodyBytes });

/**
 * The parsers read an oversized body to its end before they refuse it, because some clients report
 * an early response as a network error. This refuses a body that is too large for that at once.
 */
export const limitContentLength: RequestHandler = (request, _response, next) => {
  if (Number(request.headers['content-length']) > MAX_CONTENT_LENGTH) {
    throw new ApiError(request.is('multipart') ? 'photo_too_large' : 'body_too_large');
  }
  next();
};

/** Inflates a compressed body. The size limit applies to the inflated bytes. */
export const parseJsonBody: RequestHandler = (request, response, next) => {
  jsonParser(request, response, (error?: { status?: number }) => {
    next(error && new ApiError(error.status === 413 ? 'body_too_large' : 'invalid_request'));
  });
};

/** Throws `invalid_request`, naming the first invalid field and its limit. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', issue && describeIssue(issue));
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.');
  const label = LABEL_BY_FIELD.get(field) ?? `The field ${field}`;
  if (issue.code === 'too_small' && issue.origin === 'string' && issue.minimum > 1) {
    return `${label} must have at least ${issue.minimum} characters.`;
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `${label} must have at most ${issue.maximum} characters.`;
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return `${label} must have at most ${issue.maximum} items.`;
  }
  return `${label} is missing or not valid.`;
}
