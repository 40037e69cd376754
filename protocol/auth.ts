import { z } from 'zod';
import { createBase32Pattern, normalizeBase32Code } from './base32';
import { LIMITS } from './limits';

export const RESET_CODE_LENGTH = 10;

const emailSchema = z.string().trim().toLowerCase().min(1).max(LIMITS.emailLength).pipe(z.email());
const passwordSchema = z.string().min(LIMITS.passwordMinLength).max(LIMITS.passwordMaxLength);

export const registerSchema = z.object({ email: emailSchema, password: passwordSchema });

/** Has no minimum password length, so every wrong password gets the same error. */
export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(LIMITS.passwordMaxLength),
});

export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(256) });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: z.string().overwrite(normalizeBase32Code).regex(createBase32Pattern(RESET_CODE_LENGTH)),
  password: passwordSchema,
});

export const authSessionSchema = z.object({
  user: z.object({ id: z.uuid(), email: z.string(), createdAt: z.iso.datetime() }),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type Credentials = z.infer<typeof loginSchema>;
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;
export type AuthSession = z.infer<typeof authSessionSchema>;
export type User = AuthSession['user'];
