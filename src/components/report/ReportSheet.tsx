import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountQuery } from '../../hooks/data/useAccountQuery';
import { useReportCreation } from '../../hooks/files/useReportCreation';
import { PHOTOS_PERCENT } from '../../services/report/createReport';
import {
  describeExceededLimit,
  getDefaultReportOptions,
  type ReportScope,
} from '../../services/report/reportOptions';
import { getReportCounts } from '../../services/report/reportQueries';
import { Button } from '../Button';
import { JobProgress } from '../files/JobProgress';
import { Notice } from '../Notice';
import { Sheet, type SheetProps } from '../Sheet';
import { ReportOptionFields } from './ReportOptionFields';
import { ReportOutcome } from './ReportOutcome';

interface ReportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  scope: ReportScope;
}

/** Asks what to include, then shows the progress and the result. Closing it cancels the report. */
export function ReportSheet({ scope, isOpen, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const [options, setOptions] = useState(() => getDefaultReportOptions(getLocales()[0].regionCode));
  const { percent, report, failureMessage, isSharing, startCreation, resetCreation, shareReport } =
    useReportCreation(scope);
  const { data: counts = null } = useAccountQuery(['reportCounts', isOpen && scope], async (account) =>
    isOpen ? getReportCounts(account, scope) : null,
  );
  const limitMessage = counts && describeExceededLimit(counts, options);
  const errorMessage = limitMessage ?? failureMessage;

  function closeSheet(): void {
    resetCreation();
    onClose();
  }

  function renderBody() {
    if (report) return <ReportOutcome report={report} onRetry={() => startCreation(options)} />;
    if (percent === null)
      return <ReportOptionFields options={options} counts={counts} onChange={setOptions} />;
    const stage = options.photos && percent < PHOTOS_PERCENT ? 'photos' : 'pages';
    return <JobProgress label={t(`report.progress.${stage}`)} percent={percent} />;
  }

  function renderAction() {
    if (percent !== null)
      return <Button variant="secondary" label={t('common.cancel')} onPress={resetCreation} />;
    if (report) {
      return (
        <Button
          icon="share-outline"
          label={t('report.share')}
          isLoading={isSharing}
          onPress={() => shareReport(report)}
        />
      );
    }
    return (
      <Button
        icon="document-text-outline"
        label={t('report.create')}
        disabled={!!limitMessage}
        onPress={() => startCreation(options)}
      />
    );
  }

  return (
    <Sheet title={t('report.title')} isOpen={isOpen} onClose={closeSheet} footer={renderAction()}>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      {renderBody()}
    </Sheet>
  );
}
