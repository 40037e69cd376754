import { useEffect, useEffectEvent } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreateDraftPart } from '../../hooks/entries/useCreateDraftPart';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { useValidatedForm } from '../../hooks/forms/useValidatedForm';
import { createDraftPart, validDraftPartSchema } from '../../services/parts/draftParts';
import type { DraftPart } from '../../types/drafts';
import { Button } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';
import { PartFields } from './PartFields';

const formSchema = z.object({ part: validDraftPartSchema });

interface NewPartSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** The entry's other parts. */
  parts: DraftPart[];
  onAdd: (part: DraftPart) => void;
}

export function NewPartSheet({ isOpen, parts, onAdd, onClose }: NewPartSheetProps) {
  const { t } = useTranslation();
  const createPart = useCreateDraftPart();
  const form = useValidatedForm(formSchema, { part: createDraftPart('') });
  const { isDirty } = form.formState;
  const { submitForm } = useFormSubmission(form, async ({ part }) => {
    if (!parts.some(({ id }) => id === part.id)) onAdd(part);
    form.reset({ part });
  });

  // Text that was typed before the sheet was dismissed is still there when it opens again.
  const startPart = useEffectEvent(() => !isDirty && form.reset({ part: createPart(parts) }));
  useEffect(() => {
    if (isOpen) startPart();
  }, [isOpen]);

  return (
    <Sheet
      isOpen={isOpen}
      title={t('parts.numbered', { number: parts.length + 1 })}
      onClose={onClose}
      footer={<Button icon="add" label={t('parts.add')} onPress={submitForm} />}
    >
      <NewPartFields control={form.control} />
    </Sheet>
  );
}

function NewPartFields({ control }: { control: Control<{ part: DraftPart }> }) {
  const {
    field: { ref, value, onChange },
    formState,
  } = useController({ control, name: 'part' });
  return <PartFields ref={ref} autoFocus part={value} errors={formState.errors.part} onChange={onChange} />;
}
