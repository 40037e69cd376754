import { useIsFocused } from '@react-navigation/native';
import { debounce, noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { parseScannedCode, type LabelCode } from '../services/labels/labelCodes';
import { createScanFilter } from '../services/labels/scanFilter';
import { useErrorToast } from './useErrorHandlers';
import { useServices } from './useServices';

/** How long an outcome stays on screen after its code has left the view. */
const OUTCOME_DISPLAY_MS = 4000;

type ScanOutcome = 'found' | 'unknown' | 'foreign';
export type ScanStatus = 'ready' | 'pulling' | ScanOutcome;

interface ScanHandlerOptions {
  /** Ignores the camera, for example while a sheet covers it. */
  isPaused: boolean;
  /** Acts on one of this app's codes, and resolves to whether it was recognised. */
  onCode: (code: LabelCode, onPullStart: () => void) => Promise<boolean>;
}

/** Turns the camera's stream of decoded texts into one `onCode` call per label, one at a time. */
export function useScanHandler({ isPaused, onCode }: ScanHandlerOptions) {
  const { clock } = useServices();
  const showError = useErrorToast();
  const isActive = useIsFocused() && !isPaused;
  const [status, setStatus] = useState<ScanStatus>('ready');
  const [filter] = useState(() => createScanFilter(clock));
  const [resetStatusLater] = useState(() => debounce(() => setStatus('ready'), OUTCOME_DISPLAY_MS));
  const lastScanRef = useRef<{ text: string; outcome: ScanOutcome } | null>(null);
  const isBusyRef = useRef(false);

  useEffect(() => {
    if (isActive) filter.restartTimeouts();
  }, [isActive, filter]);
  useEffect(() => resetStatusLater.cancel, [resetStatusLater]);

  function showOutcome(outcome: ScanOutcome): void {
    setStatus(outcome);
    resetStatusLater();
  }

  async function resolveOutcome(text: string): Promise<ScanOutcome> {
    const code = parseScannedCode(text);
    if (!code) return 'foreign';
    return (await onCode(code, () => setStatus('pulling'))) ? 'found' : 'unknown';
  }

  async function processScan(text: string): Promise<void> {
    isBusyRef.current = true;
    resetStatusLater.cancel();
    try {
      const outcome = await resolveOutcome(text);
      lastScanRef.current = { text, outcome };
      showOutcome(outcome);
      playHaptic(outcome);
    } catch (error) {
      setStatus('ready');
      showError(error);
    } finally {
      filter.restartTimeouts();
      isBusyRef.current = false;
    }
  }

  const handleScan = useLatestCallback((text: string) => {
    if (!isActive || isBusyRef.current) return;
    if (filter.acceptScan(text)) void processScan(text);
    else if (lastScanRef.current?.text === text) showOutcome(lastScanRef.current.outcome);
  });

  /** Handles the last code again, although it has not left the view. */
  function repeatScan(): void {
    if (lastScanRef.current && !isBusyRef.current) void processScan(lastScanRef.current.text);
  }

  return { status, handleScan, repeatScan, handleCameraReady: filter.restartTimeouts };
}

function playHaptic(outcome: ScanOutcome): void {
  if (outcome === 'foreign') return;
  const { Success, Warning } = NotificationFeedbackType;
  // Some tablets have no vibration motor.
  notificationAsync(outcome === 'found' ? Success : Warning).catch(noop);
}
