import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../protocol/limits';
import { useEntryDetail } from '../../hooks/entries/useEntryDetail';
import { useEntryEditor, type EntryEditorOptions } from '../../hooks/entries/useEntryEditor';
import { useSectionReveal } from '../../hooks/ui/useSectionReveal';
import { BagField } from '../bags/BagField';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { FormTextField } from '../FormTextField';
import { IconLabel } from '../IconLabel';
import { DraftPhotoMarkup } from '../marks/DraftPhotoMarkup';
import { Notice } from '../Notice';
import { PartsSection } from '../parts/PartsSection';
import { PhotoField } from '../photos/PhotoField';
import { Screen } from '../Screen';
import { TagField } from '../tags/TagField';
import { LeaveDraftSheet } from './LeaveDraftSheet';

const STORE_RESULT_APPEARANCE = {
  stored: { icon: 'checkmark', color: 'muted' },
  failed: { icon: 'alert-circle', color: 'danger' },
} as const;

interface EntryEditorProps extends EntryEditorOptions {
  onClose: () => void;
}

export function EntryEditor({ onClose, ...options }: EntryEditorProps) {
  const { t } = useTranslation();
  const editor = useEntryEditor(options);
  const { control, storeResult, activeAction, saveError, submitEntry } = editor;
  const { entryId } = options.initialDraft;
  const savedPhotos = useEntryDetail(entryId).data?.entry.photos ?? [];
  const [markupPhotoId, setMarkupPhotoId] = useState<string | null>(null);
  const { revealSection, scrollViewProps } = useSectionReveal();

  if (markupPhotoId) {
    return (
      <DraftPhotoMarkup
        control={control}
        photoId={markupPhotoId}
        savedPhotos={savedPhotos}
        onClose={() => setMarkupPhotoId(null)}
      />
    );
  }

  return (
    <Screen
      title={t(entryId ? 'entries.editor.editTitle' : 'entries.editor.newTitle')}
      onClose={onClose}
      scrollViewProps={scrollViewProps}
      headerRight={
        storeResult && (
          <IconLabel
            {...STORE_RESULT_APPEARANCE[storeResult]}
            label={t(`entries.editor.draft.${storeResult}`)}
          />
        )
      }
      footer={
        <>
          {!!saveError && <Notice tone="danger" message={saveError} />}
          <ButtonRow>
            {entryId === null && (
              <Button
                variant="secondary"
                icon="add"
                label={t('entries.editor.saveAndNext')}
                isLoading={activeAction === 'saveAndNext'}
                onPress={() => submitEntry('saveAndNext')}
              />
            )}
            <Button
              icon="checkmark"
              label={t('common.save')}
              isLoading={activeAction === 'save'}
              onPress={() => submitEntry('save')}
            />
          </ButtonRow>
        </>
      }
    >
      <PhotoField
        control={control}
        photoImport={editor.photoImport}
        savedPhotos={savedPhotos}
        onMarkUp={setMarkupPhotoId}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('entries.editor.note')}
        placeholder={t('entries.editor.notePlaceholder')}
        characterLimit={LIMITS.entryNoteLength}
        multiline
        scrollEnabled={false}
      />
      <TagField control={control} knownTags={editor.knownTags} />
      <BagField control={control} onScan={editor.scanBag} />
      <PartsSection control={control} onExpand={revealSection} />
      <LeaveDraftSheet editor={editor} />
    </Screen>
  );
}
