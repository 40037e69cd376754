import { create } from 'zustand';
import type { Unsubscribe } from '../types/device';

/** Counts the open forms that have unsaved changes. */
export const useUnsavedFormStore = create(() => ({ formCount: 0 }));

export function registerUnsavedForm(): Unsubscribe {
  useUnsavedFormStore.setState(({ formCount }) => ({ formCount: formCount + 1 }));
  return () => useUnsavedFormStore.setState(({ formCount }) => ({ formCount: formCount - 1 }));
}
