import { Router, type Request } from 'express';
import {
  loginSchema,
  refreshTokenSchema,
  registerSchema,
  resetConfirmationSchema,
  resetRequestSchema,
} from '../../../protocol/auth';
import { FALLBACK_LANGUAGE, LANGUAGES, type Language } from '../../../protocol/languages';
import type { ServerContext } from '../context';
import { parseInput } from '../http/input';
import { clearRateLimits, createRateLimiter } from '../rateLimits/rateLimiter';
import { logInUser, registerUser } from './credentials';
import { resetPassword, sendResetCode } from './passwordReset';
import { endSignIn, refreshSignIn } from './signIns';

export function createAuthRouter(context: ServerContext): Router {
  const { db, backgroundTasks } = context;
  const registerLimiter = createRateLimiter(db, 'register', { ip: 1000 });
  const loginLimiter = createRateLimiter(db, 'login', { emailAndIp: 10, ip: 400, email: 100 });
  const resetMailLimiter = createRateLimiter(db, 'reset-mail', { emailAndIp: 5, ip: 200, email: 15 });
  const resetCodeLimiter = createRateLimiter(db, 'reset-code', { emailAndIp: 10, ip: 400, email: 30 });
  const router = Router();

  router.post('/auth/register', async (request, response) => {
    const credentials = parseInput(registerSchema, request.body);
    await registerLimiter.consumeAttempt(credentials.email, request.ip);
    response.status(201).json(await registerUser(context, credentials));
  });

  router.post('/auth/login', async (request, response) => {
    const credentials = parseInput(loginSchema, request.body);
    await loginLimiter.consumeAttempt(credentials.email, request.ip);
    const session = await logInUser(context, credentials);
    await loginLimiter.refundAttempt(credentials.email, request.ip);
    response.json(session);
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, request.body);
    response.json(await refreshSignIn(context, refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, request.body);
    await endSignIn(context, refreshToken);
    response.status(204).end();
  });

  router.post('/auth/reset-password', async (request, response) => {
    const { email } = parseInput(resetRequestSchema, request.body);
    await resetMailLimiter.consumeAttempt(email, request.ip);
    // Responds before the lookup, so that neither status nor timing depends on whether `email` is known.
    response.status(202).end();
    backgroundTasks.track('send reset code', sendResetCode(context, email, negotiateLanguage(request)));
  });

  router.post('/auth/reset-password/confirm', async (request, response) => {
    const confirmation = parseInput(resetConfirmationSchema, request.body);
    await resetCodeLimiter.consumeAttempt(confirmation.email, request.ip);
    await resetPassword(context, confirmation);
    await clearRateLimits(db, confirmation.email);
    response.status(204).end();
  });

  return router;
}

function negotiateLanguage(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) as Language | false) || FALLBACK_LANGUAGE;
}
