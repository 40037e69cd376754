import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { EntryWithParents } from '../../services/entries/entryQueries';
import type { LabelCode } from '../../services/labels/labelCodes';
import type { PreprintedLabel } from '../../types/drafts';
import type { RootNavigation, RootStackParamList } from '../../types/navigation';
import { useLabelResolver } from './useLabelResolver';
import type { ScanOutcome } from '../scanner/useScanHandler';

// Clearing with a new array would render the scanner again just as the entry opens.
const NO_MATCHES: EntryWithParents[] = [];

interface OpenLabelOptions {
  /** The task in which a blank label starts an entry. Without it the user is asked. */
  taskId?: string;
  onOpenEntry: (entryId: string) => void;
}

export type LabelOpener = ReturnType<typeof useOpenLabel>;

/** Opens a code's entry, or starts one for a blank label. `LabelChoiceSheets` shows its questions. */
export function useOpenLabel({ taskId, onOpenEntry }: OpenLabelOptions) {
  const navigation = useNavigation<RootNavigation>();
  const resolveLabel = useLabelResolver({ expectsBlank: taskId !== undefined });
  const [matches, setMatches] = useState(NO_MATCHES);
  const [blankLabel, setBlankLabel] = useState<PreprintedLabel | null>(null);

  function clearChoices(): void {
    setMatches(NO_MATCHES);
    setBlankLabel(null);
  }

  function openEntry(entryId: string): void {
    clearChoices();
    // The user may have left during a pull.
    if (navigation.isFocused()) onOpenEntry(entryId);
  }

  function startEntry(chosenTaskId: string, scannedLabel: PreprintedLabel): void {
    if (!navigation.isFocused()) return;
    const params = { taskId: chosenTaskId, scannedLabel };
    if (isNewEntryEditorOpen(navigation, chosenTaskId)) {
      // A link can arrive over the editor, and a draft must not be open twice.
      navigation.popTo('EntryEditor', params);
    } else if (taskId) {
      navigation.replace('EntryEditor', params);
    } else {
      navigation.replace('TaskDetail', { taskId: chosenTaskId });
      navigation.push('EntryEditor', params);
    }
  }

  async function openLabel(code: LabelCode, onPullStart?: () => void): Promise<ScanOutcome> {
    const label = await resolveLabel(code, onPullStart);
    if (label.kind === 'unknown') return { status: 'unknown', message: label.message };
    if (label.kind === 'blank') {
      if (taskId) startEntry(taskId, label.blankLabel);
      else setBlankLabel(label.blankLabel);
    } else if (label.matches.length === 1) {
      openEntry(label.matches[0].entry.id);
    } else {
      setMatches(label.matches);
    }
    return { status: 'found' };
  }

  const isChoosing = matches.length > 0 || blankLabel !== null;
  return { openLabel, openEntry, startEntry, matches, blankLabel, isChoosing, clearChoices };
}

function isNewEntryEditorOpen(navigation: RootNavigation, taskId: string): boolean {
  const editorRoute = navigation
    .getState()
    .routes.filter((route) => route.name === 'EntryEditor')
    .at(-1);
  const params = editorRoute?.params as RootStackParamList['EntryEditor'] | undefined;
  return params?.taskId === taskId && !params.entryId;
}
