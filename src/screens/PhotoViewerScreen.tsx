import { useEffect } from 'react';
import { DarkAppearance } from '../components/DarkAppearance';
import { PhotoViewer } from '../components/photos/PhotoViewer';
import { RecordLoader } from '../components/RecordLoader';
import { useEntryDetail } from '../hooks/entries/useEntryDetail';
import type { ScreenProps } from '../types/navigation';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const query = useEntryDetail(route.params.entryId);

  // Another device can remove the last photo while it is on screen.
  const hasNoPhotos = query.data?.entry.photos.length === 0;
  useEffect(() => {
    if (hasNoPhotos) navigation.goBack();
  }, [hasNoPhotos, navigation]);

  return (
    <DarkAppearance>
      <RecordLoader query={query} subject="entries">
        {({ entry }) => (
          <PhotoViewer
            photos={entry.photos}
            initialPhotoId={route.params.attachmentId}
            onMarkUp={(attachmentId) =>
              navigation.navigate('PhotoMarkup', { entryId: entry.id, attachmentId })
            }
            onClose={navigation.goBack}
          />
        )}
      </RecordLoader>
    </DarkAppearance>
  );
}
