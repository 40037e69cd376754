import { z } from 'zod';
import { AccountProvider } from '../components/account/AccountProvider';
import { WELCOME_DISMISSAL } from '../config/welcome';
import { useLinkListener } from '../hooks/labels/useLinkListener';
import { useSessionState, useSessionUser } from '../hooks/account/useSession';
import { useStoredPreference } from '../hooks/settings/useStoredPreference';
import { AccountDeletedScreen } from '../screens/AccountDeletedScreen';
import { ErasingScreen } from '../screens/ErasingScreen';
import { useUnsavedFormStore } from '../stores/unsavedFormStore';
import { RootNavigator } from './RootNavigator';

const welcomeStatusSchema = z.enum(['pending', WELCOME_DISMISSAL.value]).catch('pending');

export function SessionRouter() {
  const status = useSessionState((state) => state.status);
  const expiredUser = useSessionState((state) => (state.status === 'signedOut' ? state.expiredUser : null));
  const hasUnsavedForm = useUnsavedFormStore(({ formCount }) => formCount > 0);
  // Saving needs no session, so Sign-in waits until the open form is saved or discarded.
  const user = useSessionUser() ?? (hasUnsavedForm ? expiredUser : null);
  const [welcomeStatus, saveWelcomeStatus] = useStoredPreference(WELCOME_DISMISSAL.name, welcomeStatusSchema);
  const dismissWelcome =
    welcomeStatus === 'pending' ? () => saveWelcomeStatus(WELCOME_DISMISSAL.value) : undefined;
  useLinkListener();

  if (status === 'restoring' || !welcomeStatus) return null;
  if (!user) return <RootNavigator hasAccount={false} onDismissWelcome={dismissWelcome} />;
  if (status === 'erasing') return <ErasingScreen />;
  return (
    <AccountProvider key={user.id} user={user}>
      {status === 'accountDeleted' ? (
        <AccountDeletedScreen email={user.email} />
      ) : (
        <RootNavigator hasAccount />
      )}
    </AccountProvider>
  );
}
