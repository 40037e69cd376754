import { AccountProvider } from '../components/account/AccountProvider';
import { useSessionState, useSessionUser } from '../hooks/useSession';
import { AccountDeletedScreen } from '../screens/AccountDeletedScreen';
import { ErasingScreen } from '../screens/ErasingScreen';
import { RootNavigator } from './RootNavigator';

export function SessionRouter() {
  const status = useSessionState((state) => state.status);
  const user = useSessionUser();

  if (status === 'restoring') return null;
  if (!user) return <RootNavigator hasAccount={false} />;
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
