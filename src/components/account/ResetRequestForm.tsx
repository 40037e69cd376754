import { useTranslation } from 'react-i18next';
import { resetRequestSchema } from '../../../protocol/auth';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { useValidatedForm } from '../../hooks/forms/useValidatedForm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Screen } from '../Screen';
import { EMAIL_INPUT_PROPS } from './credentialInputProps';
import { SubmitFooter } from './SubmitFooter';

interface ResetRequestFormProps {
  defaultEmail: string;
  onSendCode: (email: string) => Promise<void>;
  onContinue: (email: string) => void;
  onBack: () => void;
}

export function ResetRequestForm({ defaultEmail, onSendCode, onContinue, onBack }: ResetRequestFormProps) {
  const { t } = useTranslation();
  const form = useValidatedForm(resetRequestSchema, { email: defaultEmail });
  const submission = useFormSubmission(form, async ({ email }) => {
    await onSendCode(email);
    onContinue(email);
  });

  return (
    <Screen
      title={t('auth.reset.requestTitle')}
      onBack={onBack}
      footer={<SubmitFooter icon="mail-outline" label={t('auth.reset.sendCode')} submission={submission} />}
    >
      <AppText color="muted">{t('auth.reset.requestMessage')}</AppText>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
      {/* The system may end the app while the user reads the mail, and a new request cancels that code. */}
      <Button
        variant="link"
        label={t('auth.reset.haveCode')}
        onPress={form.handleSubmit(({ email }) => onContinue(email))}
      />
    </Screen>
  );
}
