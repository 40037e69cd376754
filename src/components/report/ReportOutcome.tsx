import { useTranslation } from 'react-i18next';
import type { CreatedReport } from '../../services/report/createReport';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';

export function ReportOutcome({ report, onRetry }: { report: CreatedReport; onRetry: () => void }) {
  const { t } = useTranslation();
  const { fileName, missingPhotoNames } = report;
  if (missingPhotoNames.length === 0)
    return <Notice tone="accent" title={t('report.ready')} message={fileName} />;

  return (
    <>
      <Notice
        tone="warning"
        title={t('report.missing.title', { count: missingPhotoNames.length })}
        message={t('report.missing.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      <Card>
        {missingPhotoNames.map((name, index) => (
          <AppText key={index} variant="caption">
            {name}
          </AppText>
        ))}
      </Card>
    </>
  );
}
