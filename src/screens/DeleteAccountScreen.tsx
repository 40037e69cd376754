import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitFooter } from '../components/account/SubmitFooter';
import { AppText } from '../components/AppText';
import { FormTextField } from '../components/FormTextField';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useAccount } from '../hooks/useAccount';
import { useFormSubmission } from '../hooks/forms/useFormSubmission';
import { useSession, useSessionUser } from '../hooks/account/useSession';
import { useValidatedForm } from '../hooks/forms/useValidatedForm';
import type { ScreenProps } from '../types/navigation';

const confirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/, 'settings.deleteAccount.mismatch'),
});

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const session = useSession();
  const user = useSessionUser();
  const { userId } = useAccount();
  const form = useValidatedForm(confirmationSchema, { confirmation: '' });
  const submission = useFormSubmission(form, () => session.deleteAccount(userId));

  return (
    <Screen
      title={t('settings.deleteAccount.title')}
      onBack={navigation.goBack}
      footer={
        <SubmitFooter
          variant="danger"
          icon="trash-outline"
          label={t('settings.deleteAccount.confirm')}
          disabled={!form.formState.isValid}
          submission={submission}
        />
      }
    >
      <AppText>{t('settings.deleteAccount.message', { email: user?.email })}</AppText>
      <Notice
        tone="danger"
        title={t('settings.deleteAccount.warningTitle')}
        message={t('settings.deleteAccount.warning')}
      />
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('settings.deleteAccount.label')}
        hint={t('settings.deleteAccount.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => form.trigger()}
      />
    </Screen>
  );
}
