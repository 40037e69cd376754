import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loginSchema, registerSchema } from '../../protocol/auth';
import { LIMITS } from '../../protocol/limits';
import { BrandHeader } from '../components/account/BrandHeader';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../components/account/credentialInputProps';
import { ExpiredSessionNotice } from '../components/account/ExpiredSessionNotice';
import { SubmitFooter } from '../components/account/SubmitFooter';
import { Button } from '../components/Button';
import { FormTextField } from '../components/FormTextField';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SegmentedSwitch } from '../components/SegmentedSwitch';
import { useFormSubmission } from '../hooks/forms/useFormSubmission';
import { useSession, useSessionState } from '../hooks/account/useSession';
import { useValidatedForm } from '../hooks/forms/useValidatedForm';
import type { ScreenProps } from '../types/navigation';

const MODES = ['signIn', 'register'] as const;
type Mode = (typeof MODES)[number];

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const session = useSession();
  const signedOutState = useSessionState((state) => (state.status === 'signedOut' ? state : null));
  const [mode, setMode] = useState<Mode>('signIn');
  const isRegistering = mode === 'register';
  const form = useValidatedForm(isRegistering ? registerSchema : loginSchema, {
    email: signedOutState?.expiredUser?.email ?? '',
    password: '',
  });
  const submission = useFormSubmission(form, isRegistering ? session.register : session.signIn);

  function changeMode(nextMode: Mode): void {
    form.clearErrors();
    setMode(nextMode);
  }

  return (
    <Screen footer={<SubmitFooter label={t(`auth.${mode}`)} submission={submission} />}>
      <BrandHeader />
      {signedOutState?.expiredUser && <ExpiredSessionNotice user={signedOutState.expiredUser} />}
      {signedOutState?.reason === 'accountErased' && (
        <Notice tone="accent" message={t('auth.accountErased')} />
      )}
      <SegmentedSwitch
        label={t('auth.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`auth.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...(isRegistering ? NEW_PASSWORD_INPUT_PROPS : CURRENT_PASSWORD_INPUT_PROPS)}
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={isRegistering ? t('auth.passwordHint', { length: LIMITS.passwordMinLength }) : undefined}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      {!isRegistering && (
        <Button
          variant="link"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      )}
    </Screen>
  );
}
