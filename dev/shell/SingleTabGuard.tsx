import { noop } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';

/** Only one tab can open the browser's SQLite files. A later tab waits until the first one closes. */
export function SingleTabGuard({ children }: { children: ReactNode }) {
  const [hasLock, setHasLock] = useState(false);

  useEffect(() => {
    let releaseLock = noop;
    const lockReleased = new Promise<void>((resolve) => (releaseLock = resolve));
    void navigator.locks.request('benchtag-database', () => {
      setHasLock(true);
      return lockReleased;
    });
    return releaseLock;
  }, []);

  if (hasLock) return children;
  return (
    <main className="shell">
      <p className="shell-notice">Benchtag is open in another tab. Close that tab to continue here.</p>
    </main>
  );
}
