import { useSyncExternalStore } from 'react';
import type { Fault } from '../fakes/faults';
import { lastResetCode, selectedFault } from './sharedValues';

const FAULT_OPTIONS: { fault: Fault; label: string }[] = [
  { fault: 'none', label: 'Working' },
  { fault: 'offline', label: 'Offline' },
  { fault: 'timeout', label: 'Timeout' },
  { fault: 'unauthorized', label: '401 for every token' },
  { fault: 'forbidden', label: '403 for uploads' },
  { fault: 'tooLarge', label: '413 for uploads' },
  { fault: 'serverError', label: '500 for every call' },
];

export function BackendPanel() {
  const resetCode = useSyncExternalStore(lastResetCode.subscribe, lastResetCode.read);

  return (
    <fieldset>
      <legend>Fake backend</legend>
      {FAULT_OPTIONS.map(({ fault, label }) => (
        <label key={fault}>
          {label}
          <input
            type="radio"
            name="fault"
            defaultChecked={fault === selectedFault.read()}
            onChange={() => selectedFault.write(fault)}
          />
        </label>
      ))}
      {resetCode && (
        <label>
          Last mailed code <output>{resetCode}</output>
        </label>
      )}
    </fieldset>
  );
}
