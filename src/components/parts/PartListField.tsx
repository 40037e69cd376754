import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useCreateDraftPart } from '../../hooks/entries/useCreateDraftPart';
import type { EntryFormControl } from '../../hooks/entries/useEntryDraft';
import { isPartPinned, removePartPins } from '../../services/marks/markEditing';
import { getPartTone } from '../../services/marks/markShapes';
import { requestConfirmation } from '../../stores/confirmationStore';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { PartFields } from './PartFields';

export function PartListField({ control }: { control: EntryFormControl }) {
  const { t } = useTranslation();
  const createPart = useCreateDraftPart();
  const { field, formState } = useController({ control, name: 'parts' });
  const { value: parts, onChange: setParts } = field;
  const { value: photos, onChange: setPhotos } = useController({ control, name: 'photos' }).field;
  const [addedPartId, setAddedPartId] = useState<string>();
  const { errors, submitCount } = formState;
  const invalidIndex = parts.findIndex((_part, index) => errors.parts?.[index]);

  // Focus scrolls the error into view after a refused save.
  const invalidInputRef = useRef<TextInput>(null);
  useEffect(() => {
    invalidInputRef.current?.focus();
  }, [submitCount]);

  function addPart(): void {
    const part = createPart(parts);
    setParts([...parts, part]);
    setAddedPartId(part.id);
  }

  // A photo can finish importing while the confirmation is open.
  const removePart = useLatestCallback((partId: string) => {
    setPhotos(photos.map((photo) => removePartPins(photo, partId)));
    setParts(parts.filter(({ id }) => id !== partId));
  });

  async function confirmRemoval(partId: string, number: number): Promise<void> {
    const isConfirmed =
      !isPartPinned(photos, partId) ||
      (await requestConfirmation({
        title: t('parts.removal.title', { number }),
        message: t('parts.removal.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) removePart(partId);
  }

  return (
    <>
      {parts.map((part, index) => {
        const number = index + 1;
        const title = t('parts.numbered', { number });
        return (
          <Card
            key={part.id}
            role="group"
            aria-label={title}
            cornerAction={
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={t('parts.remove', { number })}
                onPress={() => confirmRemoval(part.id, number)}
              />
            }
          >
            <Row>
              <Badge label={title} tone={getPartTone(number)} />
            </Row>
            <PartFields
              ref={index === invalidIndex ? invalidInputRef : undefined}
              part={part}
              errors={errors.parts?.[index]}
              autoFocus={part.id === addedPartId}
              onChange={(editedPart) =>
                setParts(parts.map((other) => (other.id === part.id ? editedPart : other)))
              }
            />
          </Card>
        );
      })}
      <Button variant="secondary" icon="add" label={t('parts.add')} onPress={addPart} />
    </>
  );
}
