import type { Unsubscribe } from '../types/device';
import type { AccountContext } from './accountContext';

/** Keeps the record and its ancestors on this device until released, even if another device deletes them. */
export function retainRecord({ openForms }: AccountContext, recordId: string): Unsubscribe {
  const form = { recordId };
  openForms.add(form);
  return () => void openForms.delete(form);
}

export function listOpenRecordIds({ openForms }: AccountContext): string[] {
  return [...openForms].map((form) => form.recordId);
}
