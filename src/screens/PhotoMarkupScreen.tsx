import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DarkAppearance } from '../components/DarkAppearance';
import { PhotoMarkup } from '../components/marks/PhotoMarkup';
import { Notice } from '../components/Notice';
import { RecordLoader } from '../components/RecordLoader';
import type { Part } from '../db/rows';
import { useEntryDetail } from '../hooks/entries/useEntryDetail';
import { useSavedMarkup } from '../hooks/photos/useSavedMarkup';
import { useUnsavedChangesGuard } from '../hooks/forms/useUnsavedChangesGuard';
import { toDraftPhoto } from '../services/entries/drafts';
import type { EntryPhoto } from '../services/entries/timelineEntries';
import { toDraftPart } from '../services/parts/draftParts';
import type { ScreenProps } from '../types/navigation';

export function PhotoMarkupScreen({ navigation, route }: ScreenProps<'PhotoMarkup'>) {
  const query = useEntryDetail(route.params.entryId);
  const photo = query.data?.entry.photos.find(({ id }) => id === route.params.attachmentId);

  // Another device can remove the photo while it is on screen.
  const isPhotoDeleted = Boolean(query.data) && !photo;
  useEffect(() => {
    if (isPhotoDeleted) navigation.goBack();
  }, [isPhotoDeleted, navigation]);

  return (
    <DarkAppearance>
      <RecordLoader query={query} subject="entries">
        {({ entry }) =>
          photo && <SavedPhotoMarkup photo={photo} parts={entry.parts} onClose={navigation.goBack} />
        }
      </RecordLoader>
    </DarkAppearance>
  );
}

interface SavedPhotoMarkupProps {
  photo: EntryPhoto;
  parts: Part[];
  onClose: () => void;
}

function SavedPhotoMarkup({ photo, parts, onClose }: SavedPhotoMarkupProps) {
  const { t } = useTranslation();
  const { content, errorMessage, changeContent } = useSavedMarkup(photo.entryId, {
    photo: toDraftPhoto(photo),
    parts: parts.map(toDraftPart),
  });
  useUnsavedChangesGuard(errorMessage !== '');
  const retryAction = { label: t('common.retry'), onPress: () => changeContent(content) };
  return (
    <PhotoMarkup
      content={content}
      attachment={photo}
      notice={errorMessage !== '' && <Notice tone="danger" message={errorMessage} action={retryAction} />}
      onChange={changeContent}
      onClose={onClose}
    />
  );
}
