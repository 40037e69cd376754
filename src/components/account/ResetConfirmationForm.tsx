import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { resetConfirmationSchema, type ResetConfirmation } from '../../../protocol/auth';
import { LIMITS } from '../../../protocol/limits';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { useValidatedForm } from '../../hooks/forms/useValidatedForm';
import { showToast } from '../../stores/toastStore';
import { typography } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Screen } from '../Screen';
import { NEW_PASSWORD_INPUT_PROPS } from './credentialInputProps';
import { SubmitFooter } from './SubmitFooter';

const codeSchema = resetConfirmationSchema.shape.code;
const formSchema = resetConfirmationSchema.extend({
  code: z
    .string()
    .refine((code) => codeSchema.safeParse(code).success, 'auth.reset.codeFormat')
    .pipe(codeSchema),
});

interface ResetConfirmationFormProps {
  email: string;
  onSendCode: (email: string) => Promise<void>;
  onConfirm: (confirmation: ResetConfirmation) => Promise<void>;
  onBack: () => void;
}

export function ResetConfirmationForm({ email, onSendCode, onConfirm, onBack }: ResetConfirmationFormProps) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const form = useValidatedForm(formSchema, { email, code: '', password: '' });
  const submission = useFormSubmission(form, onConfirm);
  const [isResending, startResending] = useTransition();

  async function resendCode(): Promise<void> {
    await onSendCode(email);
    form.resetField('code');
    form.clearErrors('root');
    showToast({ message: t('auth.reset.codeResent') });
  }

  return (
    <Screen
      title={t('auth.reset.confirmTitle')}
      onBack={onBack}
      footer={<SubmitFooter label={t('auth.reset.confirm')} submission={submission} />}
    >
      <AppText color="muted">{t('auth.reset.confirmMessage', { email })}</AppText>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        style={{ fontFamily: typography.code.fontFamily }}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.reset.newPassword')}
        hint={t('auth.passwordHint', { length: LIMITS.passwordMinLength })}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <Button
        variant="link"
        label={t('auth.reset.resendCode')}
        isLoading={isResending}
        onPress={() => startResending(() => resendCode().catch(showError))}
      />
    </Screen>
  );
}
