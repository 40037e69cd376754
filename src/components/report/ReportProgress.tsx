import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import type { PhotoProgress } from '../../services/report/encodePhotos';
import { usePalette } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

/** The rest of the bar stands for rendering the PDF, which reports no progress. */
const PHOTOS_PERCENT = 90;

export function ReportProgress({ completedCount, totalCount }: PhotoProgress) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isEncodingPhotos = completedCount < totalCount;
  const label = t(isEncodingPhotos ? 'report.progress.photos' : 'report.progress.pages');
  useAnnouncement(label);
  useKeepAwakeWhileFocused();

  return (
    <Card>
      <Row justify="space-between">
        <AppText variant="subheading">{label}</AppText>
        {isEncodingPhotos ? (
          <AppText variant="mono" color="muted">
            {t('photos.counter', { number: completedCount + 1, total: totalCount })}
          </AppText>
        ) : (
          <ActivityIndicator aria-hidden color={palette.accent.text} />
        )}
      </Row>
      <ProgressBar label={label} value={(PHOTOS_PERCENT * completedCount) / Math.max(totalCount, 1)} />
    </Card>
  );
}
