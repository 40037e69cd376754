import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountQuery } from '../../hooks/useAccountQuery';
import { useReportCreation } from '../../hooks/useReportCreation';
import {
  describeExceededLimit,
  getDefaultReportOptions,
  type ReportScope,
} from '../../services/report/reportOptions';
import { getReportCounts } from '../../services/report/reportQueries';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet, type SheetProps } from '../Sheet';
import { ReportOptionFields } from './ReportOptionFields';
import { ReportOutcome } from './ReportOutcome';
import { ReportProgress } from './ReportProgress';

interface ReportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  scope: ReportScope;
}

/** Asks what to include, then shows the progress and the result. Closing it cancels the report. */
export function ReportSheet({ scope, isOpen, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const [options, setOptions] = useState(() => getDefaultReportOptions(getLocales()[0].regionCode));
  const { state, startCreation, resetCreation, shareReport } = useReportCreation(scope);
  const { data: counts = null } = useAccountQuery(['reportCounts', isOpen && scope], async (account) =>
    isOpen ? getReportCounts(account, scope) : null,
  );
  const limitMessage = counts && describeExceededLimit(counts, options);
  const errorMessage = limitMessage ?? state.errorMessage;

  function closeSheet(): void {
    resetCreation();
    onClose();
  }

  function renderAction() {
    if (state.status === 'creating')
      return <Button variant="secondary" label={t('common.cancel')} onPress={resetCreation} />;
    if (state.status === 'created') {
      return (
        <Button
          icon="share-outline"
          label={t('report.share')}
          isLoading={state.isSharing}
          onPress={() => shareReport(state)}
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
      {state.status === 'idle' && (
        <ReportOptionFields options={options} counts={counts} onChange={setOptions} />
      )}
      {state.status === 'creating' && <ReportProgress {...state.progress} />}
      {state.status === 'created' && <ReportOutcome report={state} onRetry={() => startCreation(options)} />}
    </Sheet>
  );
}
