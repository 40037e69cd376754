import { useEffect, useRef, useState } from 'react';
import type { JobOptions } from '../../services/backup/jobProgress';
import { useErrorMessage } from '../useErrorHandlers';

export type FileJobState<Result> =
  | { status: 'idle' }
  | { status: 'running'; percent: number }
  | { status: 'done'; result: Result }
  | { status: 'failed'; message: string };

/** Runs one cancellable job at a time. Unmounting cancels it. */
export function useFileJob<Result>() {
  const [state, setState] = useState<FileJobState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  const describeError = useErrorMessage();
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startJob(runJob: (options: JobOptions) => Promise<Result>): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function onProgress(fraction: number): void {
      if (signal.aborted) return;
      const percent = Math.floor(fraction * 100);
      setState((current) =>
        current.status === 'running' && current.percent === percent
          ? current
          : { status: 'running', percent },
      );
    }

    onProgress(0);
    try {
      const result = await runJob({ signal, onProgress });
      if (!signal.aborted) setState({ status: 'done', result });
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', message: describeError(error) });
    }
  }

  function cancelJob(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startJob, cancelJob };
}
