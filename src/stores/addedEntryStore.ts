import { create } from 'zustand';

/** The entry that the user has just added, until its timeline has scrolled to it. */
export const useAddedEntryStore = create<{ entryId: string | null }>(() => ({ entryId: null }));

export function setAddedEntryId(entryId: string | null): void {
  useAddedEntryStore.setState({ entryId });
}
