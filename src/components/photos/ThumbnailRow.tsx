import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MarkedPhoto } from '../../types/marks';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { Photo } from './Photo';

const MAX_THUMBNAIL_COUNT = 3;

/** The first photos on one line, followed by the count of the rest. */
export function ThumbnailRow({ photos }: { photos: MarkedPhoto[] }) {
  const { t } = useTranslation();
  const hiddenCount = photos.length - MAX_THUMBNAIL_COUNT;
  return (
    <Row>
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo) => (
        <Photo key={photo.id} photo={photo} size="thumbnail" style={styles.thumbnail} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label" color="muted" style={styles.count}>
          {t('photos.hiddenCount', { number: hiddenCount })}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 60, flexShrink: 1 },
  count: { flexShrink: 0 },
});
