import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import type { TimelineEntry } from '../../services/entries/timelineEntries';
import { retryFailedPhotos } from '../../sync/photos/queueItems';
import type { RootNavigation } from '../../types/navigation';
import { Button } from '../Button';
import { PhotoGallery } from '../photos/PhotoGallery';
import { UploadSummary } from '../photos/UploadSummary';
import { Row } from '../Row';

export function EntryPhotos({ entry: { id: entryId, photos } }: { entry: TimelineEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const retry = useAccountMutation(retryFailedPhotos);
  if (photos.length === 0) return null;
  return (
    <PhotoGallery
      photos={photos}
      onOpenPhoto={(attachmentId) => navigation.navigate('PhotoViewer', { entryId, attachmentId })}
      renderFooter={({ id: attachmentId }) => (
        <Row wrap justify="space-between">
          <UploadSummary photos={photos} />
          {photos.some((photo) => photo.uploadState === 'failed') && (
            <Button
              variant="link"
              icon="refresh"
              label={t('photos.retryUpload')}
              onPress={() => retry.mutate()}
            />
          )}
          <Button
            variant="link"
            icon="locate-outline"
            label={t('markup.open')}
            onPress={() => navigation.navigate('PhotoMarkup', { entryId, attachmentId })}
          />
        </Row>
      )}
    />
  );
}
