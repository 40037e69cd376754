import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../services/errorMessages';
import { createReport, type CreatedReport, type ReportResult } from '../../services/report/createReport';
import type { ReportOptions, ReportScope } from '../../services/report/reportOptions';
import { useAccount } from '../useAccount';
import { useDateFormatters } from '../time/useDateFormatters';
import { useErrorMessage } from '../useErrorHandlers';
import { useFileJob } from './useFileJob';
import { useServices } from '../useServices';
import { useSyncEngine } from '../sync/useSyncEngine';

/** Creates a report and shares it. One with missing photos waits for the user to call `shareReport`. */
export function useReportCreation(scope: ReportScope) {
  const account = useAccount();
  const { temporaryFiles, pdfRenderer, sharer } = useServices();
  const { downloadPhoto, getStatus, syncNow } = useSyncEngine();
  const formatters = useDateFormatters();
  const { state, startJob, cancelJob } = useFileJob<ReportResult>();
  const sharing = useMutation({
    mutationFn: ({ uri, fileName }: CreatedReport) =>
      sharer.shareFile({ uri, fileName, mimeType: 'application/pdf' }),
    onError: useErrorMessage(),
  });
  const result = state.status === 'done' ? state.result : null;

  const startCreation = (options: ReportOptions) =>
    startJob(async (jobOptions) => {
      // Halfway through a long pull, the device may have only part of the job.
      if (getStatus().downloadProgress !== null) await syncNow();
      const context = { ...jobOptions, account, temporaryFiles, pdfRenderer, downloadPhoto, formatters };
      const report = await createReport(context, scope, options);
      if (report.status === 'created' && report.missingPhotoNames.length === 0) sharing.mutate(report);
      return report;
    });

  function resetCreation(): void {
    cancelJob();
    sharing.reset();
  }

  function getFailureMessage(): string | null {
    if (state.status === 'failed') return state.message;
    if (result?.status === 'refused') return result.reason;
    return sharing.isError ? getErrorMessage(sharing.error) : null;
  }

  return {
    /** `null` unless the report is being created. */
    percent: state.status === 'running' ? state.percent : null,
    report: result?.status === 'created' ? result : null,
    failureMessage: getFailureMessage(),
    isSharing: sharing.isPending,
    shareReport: sharing.mutate,
    startCreation,
    resetCreation,
  };
}
