import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import type { Attachment } from '../../db/rows';
import { useAndroidBackButton } from '../../hooks/ui/useAndroidBackButton';
import type { EntryFormControl } from '../../hooks/entries/useEntryDraft';
import type { MarkupContent } from '../../types/drafts';
import type { RootNavigation } from '../../types/navigation';
import { PhotoMarkup } from './PhotoMarkup';

interface DraftPhotoMarkupProps {
  control: EntryFormControl;
  photoId: string;
  savedPhotos: Attachment[];
  onClose: () => void;
}

/** Takes the place of the entry editor and edits its form, so marks are stored with the draft. */
export function DraftPhotoMarkup({ control, photoId, savedPhotos, onClose }: DraftPhotoMarkupProps) {
  const navigation = useNavigation<RootNavigation>();
  const { value: photos, onChange: setPhotos } = useController({ control, name: 'photos' }).field;
  const { value: parts, onChange: setParts } = useController({ control, name: 'parts' }).field;
  const photo = photos.find(({ id }) => id === photoId);

  useAndroidBackButton(useIsFocused(), onClose);
  useEffect(() => {
    // The iOS back swipe would take over a drag on the photo.
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  function updateForm(content: MarkupContent): void {
    setParts(content.parts);
    setPhotos(photos.map((other) => (other.id === photoId ? content.photo : other)));
  }

  if (!photo) return null;
  return (
    <PhotoMarkup
      content={{ photo, parts }}
      attachment={savedPhotos.find(({ id }) => id === photoId)}
      onChange={updateForm}
      onClose={onClose}
    />
  );
}
