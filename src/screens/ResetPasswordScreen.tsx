import { useState } from 'react';
import { ResetConfirmationForm } from '../components/account/ResetConfirmationForm';
import { ResetRequestForm } from '../components/account/ResetRequestForm';
import { useAndroidBackButton } from '../hooks/ui/useAndroidBackButton';
import { useLanguageSetting } from '../hooks/settings/useLanguageSetting';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/account/useSession';
import type { ScreenProps } from '../types/navigation';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { auth } = useServices();
  const session = useSession();
  const { language } = useLanguageSetting();
  const [email, setEmail] = useState(route.params.email);
  const [step, setStep] = useState<'request' | 'confirmation'>('request');
  const showRequestStep = () => setStep('request');
  useAndroidBackButton(step === 'confirmation', showRequestStep);

  const sendCode = (recipient: string) => auth.requestPasswordReset(recipient, language);

  function showConfirmationStep(recipient: string): void {
    setEmail(recipient);
    setStep('confirmation');
  }

  return step === 'request' ? (
    <ResetRequestForm
      defaultEmail={email}
      onSendCode={sendCode}
      onContinue={showConfirmationStep}
      onBack={navigation.goBack}
    />
  ) : (
    <ResetConfirmationForm
      email={email}
      onSendCode={sendCode}
      onConfirm={session.resetPassword}
      onBack={showRequestStep}
    />
  );
}
