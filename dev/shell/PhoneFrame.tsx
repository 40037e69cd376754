import type { ReactNode } from 'react';
import { DeviceSwitchPanel } from './DeviceSwitchPanel';

/** Loads this page again in a phone-sized iframe, which confines modals and window dimensions. */
export function PhoneFrame({ sidePanel }: { sidePanel?: ReactNode }) {
  return (
    <main className="shell">
      <iframe className="shell-phone" title="Benchtag" src={window.location.href} />
      <aside className="shell-panel">
        <DeviceSwitchPanel />
        {sidePanel}
      </aside>
    </main>
  );
}
