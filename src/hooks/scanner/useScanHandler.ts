import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { parseScannedCode, type LabelCode } from '../../services/labels/labelCodes';
import { createScanFilter } from '../../services/labels/scanFilter';
import { useErrorToast } from '../useErrorHandlers';
import { useScanSignals } from './useScanSignals';
import { useServices } from '../useServices';

/** How long an outcome stays on screen after its code has left the view. */
const OUTCOME_DISPLAY_MS = 4000;

export type ScanStatus = 'ready' | 'pulling' | 'found' | 'unknown' | 'ignored';

export interface ScanOutcome<Status = 'found' | 'unknown' | 'ignored'> {
  status: Status;
  /** Replaces the default message of `status`. */
  message?: string;
  /** Plays the warning feedback although the label was found. */
  isWarning?: boolean;
}

/** Acts on one of this app's codes. It calls `onPullStart` before it waits for the server. */
export type CodeHandler = (code: LabelCode, onPullStart?: () => void) => Promise<ScanOutcome>;

interface ScanHandlerOptions {
  /** Ignores the camera, for example while a sheet covers it. */
  isPaused: boolean;
  onCode: CodeHandler;
}

/** Turns the camera's stream of decoded texts into one `onCode` call per label, one at a time. */
export function useScanHandler({ isPaused, onCode }: ScanHandlerOptions) {
  const { clock } = useServices();
  const showError = useErrorToast();
  const playSignals = useScanSignals();
  const navigation = useNavigation();
  const [state, setState] = useState<ScanOutcome<ScanStatus>>({ status: 'ready' });
  const [filter] = useState(() => createScanFilter(clock));
  const [resetStateLater] = useState(() => debounce(() => setState({ status: 'ready' }), OUTCOME_DISPLAY_MS));
  const lastScanRef = useRef<{ text: string; outcome: ScanOutcome } | null>(null);
  const isBusyRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!isPaused) filter.restartLastTimeout();
    }, [isPaused, filter]),
  );
  useEffect(() => resetStateLater.cancel, [resetStateLater]);

  function showOutcome(outcome: ScanOutcome<ScanStatus>): void {
    setState(outcome);
    resetStateLater();
  }

  /** Handles `text` whether or not it is already in view. */
  const processScan = useLatestCallback(async (text: string): Promise<void> => {
    const startedAt = clock.now();
    isBusyRef.current = true;
    resetStateLater.cancel();
    try {
      const code = parseScannedCode(text);
      const onPullStart = () => setState({ status: 'pulling' });
      const outcome: ScanOutcome = code ? await onCode(code, onPullStart) : { status: 'ignored' };
      lastScanRef.current = { text, outcome };
      showOutcome(outcome);
      if (code) playSignals(outcome.status === 'found' && !outcome.isWarning ? 'success' : 'warning');
    } catch (error) {
      setState({ status: 'ready' });
      showError(error);
    } finally {
      filter.extendTimeouts(clock.now() - startedAt);
      isBusyRef.current = false;
    }
  });

  const handleScan = useLatestCallback((text: string) => {
    if (isPaused || !navigation.isFocused() || isBusyRef.current) return;
    if (filter.acceptScan(text)) void processScan(text);
    else if (lastScanRef.current?.text === text) showOutcome(lastScanRef.current.outcome);
  });

  /** Handles the last code again, although it has not left the view. */
  function repeatScan(): void {
    if (lastScanRef.current && !isBusyRef.current) void processScan(lastScanRef.current.text);
  }

  return {
    state,
    showOutcome,
    handleScan,
    processScan,
    repeatScan,
    clearScans: filter.clearScans,
    handleCameraReady: filter.restartLastTimeout,
  };
}
