import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '../../hooks/useAccount';
import { useFormField } from '../../hooks/forms/useFormField';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { useValidatedForm } from '../../hooks/forms/useValidatedForm';
import type { LabelMatch } from '../../services/labels/labelLookup';
import { setEntriesLocation, storageLocationSchema } from '../../services/parts/storageLocations';
import { showToast } from '../../stores/toastStore';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { StorageLocationField } from '../parts/StorageLocationField';

const formSchema = z.object({ storageLocation: storageLocationSchema.pipe(z.string().min(1)) });

export function MoveBagsForm({ matches, onMoved }: { matches: LabelMatch[]; onMoved: () => void }) {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useValidatedForm(formSchema, { storageLocation: '' });
  const field = useFormField({
    control: form.control,
    name: 'storageLocation',
    label: t('parts.location.label'),
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async ({ storageLocation }) => {
    await setEntriesLocation(account, uniq(matches.map(({ entry }) => entry.id)), storageLocation);
    showToast({ message: t('bags.move.done', { count: matches.length, place: storageLocation }) });
    onMoved();
  });

  return (
    <>
      <StorageLocationField
        value={field.value}
        error={field.error}
        hint={t('bags.move.hint')}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
      />
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t('bags.move.submit', { count: matches.length })}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
