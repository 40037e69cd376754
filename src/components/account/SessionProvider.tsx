import { useEffect, useState, type PropsWithChildren } from 'react';
import { useServices } from '../../hooks/useServices';
import { SessionContext } from '../../hooks/account/useSession';
import { createSession } from '../../services/session/createSession';

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [session] = useState(() => createSession(services));

  useEffect(() => {
    session.restore().catch((error: unknown) => services.crashReporter.reportError(error));
  }, [session, services]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
