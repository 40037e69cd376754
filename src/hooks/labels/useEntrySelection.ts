import { difference, union } from 'es-toolkit';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { EntryWithBags } from '../../services/labels/bags';

export const SELECTION_PRESETS = ['unprinted', 'all', 'none'] as const;
type SelectionPreset = (typeof SELECTION_PRESETS)[number];

/** Starts with the entries that have no bag yet. A preset follows the data; tapping a row fixes the ids. */
export function useEntrySelection(entries: EntryWithBags[]) {
  const [selection, setSelection] = useState<SelectionPreset | string[]>('unprinted');
  const idsByPreset: Record<SelectionPreset, string[]> = {
    unprinted: entries.filter((entry) => entry.bags.length === 0).map((entry) => entry.id),
    all: entries.map((entry) => entry.id),
    none: [],
  };
  const requestedIds = new Set(Array.isArray(selection) ? selection : idsByPreset[selection]);
  // Sync may have deleted a selected entry.
  const selectedIds = idsByPreset.all.filter((id) => requestedIds.has(id));

  const setEntriesSelected = useLatestCallback((entryIds: string[], isSelected: boolean) =>
    setSelection(isSelected ? union(selectedIds, entryIds) : difference(selectedIds, entryIds)),
  );

  return {
    selectedIds,
    idsByPreset,
    activePreset: Array.isArray(selection) ? null : selection,
    isEntrySelected: (entryId: string) => requestedIds.has(entryId),
    selectPreset: (preset: SelectionPreset) => setSelection(preset),
    setEntriesSelected,
  };
}
