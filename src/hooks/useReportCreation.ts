import { useEffect, useRef, useState } from 'react';
import { createReport, type CreatedReport } from '../services/report/createReport';
import type { PhotoProgress } from '../services/report/encodePhotos';
import type { ReportOptions, ReportScope } from '../services/report/reportOptions';
import { useAccount } from './useAccount';
import { useDateFormatters } from './useDateFormatters';
import { useErrorMessage } from './useErrorHandlers';
import { useServices } from './useServices';
import { useSyncEngine } from './useSyncEngine';

type CreationState = { status: 'idle' } | { status: 'creating'; progress: PhotoProgress } | CreatedReport;

/** Creates a report and shares it. One with missing photos waits for the user to call `shareReport`. */
export function useReportCreation(scope: ReportScope) {
  const account = useAccount();
  const { temporaryFiles, pdfRenderer, sharer } = useServices();
  const { downloadPhoto } = useSyncEngine();
  const formatters = useDateFormatters();
  const describeError = useErrorMessage();
  const [state, setState] = useState<CreationState & { errorMessage?: string; isSharing?: boolean }>({
    status: 'idle',
  });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Aborts the running operation. The returned setter has no effect once this one is aborted in turn. */
  function beginOperation() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState: typeof setState = (nextState) => {
      if (!signal.aborted) setState(nextState);
    };
    return { signal, updateState };
  }

  async function shareReport(report: CreatedReport): Promise<void> {
    const { updateState } = beginOperation();
    updateState({ ...report, isSharing: true, errorMessage: undefined });
    const errorMessage = await sharer
      .shareFile({ uri: report.uri, fileName: report.fileName, mimeType: 'application/pdf' })
      .then(() => undefined, describeError);
    updateState({ ...report, isSharing: false, errorMessage });
  }

  async function startCreation(options: ReportOptions): Promise<void> {
    const { signal, updateState } = beginOperation();
    const onProgress = (progress: PhotoProgress) => updateState({ status: 'creating', progress });
    onProgress({ completedCount: 0, totalCount: 0 });
    try {
      const context = { account, temporaryFiles, pdfRenderer, downloadPhoto, formatters, signal, onProgress };
      const result = await createReport(context, scope, options);
      if (result.status === 'cancelled') return;
      if (result.status === 'refused') updateState({ status: 'idle', errorMessage: result.reason });
      else if (result.missingPhotoNames.length > 0) updateState(result);
      else await shareReport(result);
    } catch (error) {
      updateState({ status: 'idle', errorMessage: describeError(error) });
    }
  }

  function resetCreation(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startCreation, resetCreation, shareReport };
}
