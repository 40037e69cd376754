import { range } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { LIMITS } from '../../../protocol/limits';
import type { Attachment } from '../../db/rows';
import type { EntryFormControl } from '../../hooks/entries/useEntryDraft';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { useFormField } from '../../hooks/forms/useFormField';
import type { PhotoImport } from '../../hooks/photos/usePhotoImport';
import { useServices } from '../../hooks/useServices';
import { numberPins } from '../../services/marks/markShapes';
import { radii, usePalette, useStyles, type Palette } from '../../theme';
import type { DraftPhoto } from '../../types/drafts';
import type { MarkedPhoto } from '../../types/marks';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoEditSheet } from './PhotoEditSheet';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSourceTile } from './PhotoSourceTile';

const SOURCES = ['camera', 'library'] as const;

interface PhotoFieldProps {
  control: EntryFormControl;
  photoImport: PhotoImport;
  /** The edited entry's attachments, which tell whether each file is on this device. */
  savedPhotos: Attachment[];
  onMarkUp: (photoId: string) => void;
}

export function PhotoField({ control, photoImport, savedPhotos, onMarkUp }: PhotoFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const { openSystemSettings } = useServices();
  const showError = useErrorToast();
  const label = t('photos.title');
  const { value: photos, onChange, error } = useFormField({ control, name: 'photos', label });
  const parts = useWatch({ control, name: 'parts' });
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const { pendingCount, activeSource, deniedSource, errorMessage, pickPhotos } = photoImport;
  const photoCount = Math.max(photos.length, Math.min(photos.length + pendingCount, LIMITS.photosPerEntry));

  function resolvePhoto(photo: DraftPhoto): MarkedPhoto {
    return { ...savedPhotos.find(({ id }) => id === photo.id), ...numberPins(photo, parts) };
  }

  function getHint(): string | undefined {
    if (pendingCount > 0) return t('photos.processing', { count: pendingCount });
    return photos.length > 0 ? t('photos.editHint') : undefined;
  }

  return (
    <>
      <Field
        label={label}
        counter={t('photos.counter', { number: photoCount, total: LIMITS.photosPerEntry })}
        hint={getHint()}
        error={error ?? errorMessage}
      >
        <PhotoGrid columnCount={4}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('photos.position', { number: index + 1, total: photos.length })}
              style={styles.tile}
              onPress={() => setSelectedId(photo.id)}
            >
              <Photo photo={resolvePhoto(photo)} size="thumbnail" style={styles.tile} />
            </Touchable>
          ))}
          {range(photos.length, photoCount).map((index) => (
            <ActivityIndicator key={index} aria-hidden color={palette.mutedText} style={styles.pendingTile} />
          ))}
          {photoCount < LIMITS.photosPerEntry &&
            SOURCES.map((source) => (
              <PhotoSourceTile
                key={source}
                source={source}
                isLoading={source === activeSource}
                onPress={() => pickPhotos(source)}
              />
            ))}
        </PhotoGrid>
      </Field>
      {deniedSource && (
        <Notice
          tone="warning"
          message={t(`photos.denied.${deniedSource}`)}
          action={{ label: t('common.openSettings'), onPress: () => openSystemSettings().catch(showError) }}
        />
      )}
      <PhotoEditSheet
        photos={photos}
        selectedId={selectedId}
        resolvePhoto={resolvePhoto}
        onChange={onChange}
        onMarkUp={onMarkUp}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    tile: { flex: 1 },
    pendingTile: { flex: 1, borderRadius: radii.thumbnail, backgroundColor: palette.track },
  });
}
