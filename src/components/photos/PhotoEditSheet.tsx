import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DraftPhoto } from '../../types/drafts';
import type { MarkedPhoto } from '../../types/marks';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../Sheet';
import { Photo } from './Photo';

interface PhotoEditSheetProps {
  photos: DraftPhoto[];
  /** `null` closes the sheet. */
  selectedId: string | null;
  resolvePhoto: (photo: DraftPhoto) => MarkedPhoto;
  onChange: (photos: DraftPhoto[]) => void;
  onMarkUp: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoEditSheet({
  photos,
  selectedId,
  resolvePhoto,
  onChange,
  onMarkUp,
  onClose,
}: PhotoEditSheetProps) {
  const { t } = useTranslation();
  const index = photos.findIndex(({ id }) => id === selectedId);
  const photo = photos[index];
  const otherPhotos = photos.filter(({ id }) => id !== selectedId);

  function movePhoto(targetIndex: number): void {
    if (photo) onChange([...otherPhotos.slice(0, targetIndex), photo, ...otherPhotos.slice(targetIndex)]);
  }

  function removePhoto(): void {
    onChange(otherPhotos);
    onClose();
  }

  return (
    <Sheet
      isOpen={photo !== undefined}
      title={t('photos.position', { number: index + 1, total: photos.length })}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="accent"
            icon="locate-outline"
            label={t('markup.open')}
            onPress={() => photo && onMarkUp(photo.id)}
          />
          {photos.length > 1 && (
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('photos.moveEarlier')}
                disabled={index === 0}
                onPress={() => movePhoto(index - 1)}
              />
              <Button
                variant="secondary"
                label={t('photos.moveLater')}
                disabled={index === photos.length - 1}
                onPress={() => movePhoto(index + 1)}
              />
            </ButtonRow>
          )}
          <Button
            variant="dangerOutline"
            icon="trash-outline"
            label={t('photos.remove')}
            onPress={removePhoto}
          />
        </>
      }
    >
      {photo && <Photo photo={resolvePhoto(photo)} size="full" style={styles.preview} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { width: '100%', aspectRatio: 4 / 3 } });
