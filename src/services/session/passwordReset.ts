import type { AuthSession, ResetConfirmation } from '../../../protocol/auth';
import type { AuthApi } from '../../types/api';
import { hasErrorCode } from '../api/errors';

/**
 * Returns a function that sets the new password and logs in with it. It is safe to retry: a code works only
 * once, so if an interrupted attempt may have used it, the login decides whether the reset succeeded.
 */
export function createPasswordResetter(auth: AuthApi) {
  let interruptedCode: string | null = null;

  async function confirmAndLogin({ email, code, password }: ResetConfirmation): Promise<AuthSession> {
    try {
      await auth.confirmPasswordReset({ email, code, password });
    } catch (codeError) {
      if (code !== interruptedCode || !hasErrorCode(codeError, 'invalid_reset_code')) throw codeError;
      return auth.login({ email, password }).catch((loginError: unknown) => {
        throw hasErrorCode(loginError, 'invalid_credentials') ? codeError : loginError;
      });
    }
    return auth.login({ email, password });
  }

  return async function resetPassword(confirmation: ResetConfirmation): Promise<AuthSession> {
    try {
      const authSession = await confirmAndLogin(confirmation);
      interruptedCode = null;
      return authSession;
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_reset_code')) interruptedCode = confirmation.code;
      throw error;
    }
  };
}
