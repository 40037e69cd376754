import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

export function DownloadProgress({ fraction, isPaused }: { fraction: number; isPaused: boolean }) {
  const { t } = useTranslation();
  const title = t(isPaused ? 'sync.download.pausedTitle' : 'sync.download.title');
  const percent = Math.floor(fraction * 100);

  return (
    <Card>
      <Row justify="space-between">
        <AppText variant="label">{title}</AppText>
        <AppText variant="mono" color="muted">
          {t('sync.download.percent', { percent })}
        </AppText>
      </Row>
      <ProgressBar label={title} value={percent} tone={isPaused ? 'warning' : 'accent'} />
      <AppText variant="caption" color="muted">
        {t(isPaused ? 'sync.download.pausedMessage' : 'sync.download.message')}
      </AppText>
    </Card>
  );
}
