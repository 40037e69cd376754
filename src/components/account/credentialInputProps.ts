import { LIMITS } from '../../../protocol/limits';
import type { TextFieldProps } from '../TextField';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS offers saved passwords only beside a field of this type.
  textContentType: 'username',
} satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${LIMITS.passwordMinLength}; maxlength: ${LIMITS.passwordMaxLength};`,
} satisfies Partial<TextFieldProps>;
