import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../protocol/limits';
import type { Tag } from '../../db/rows';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardConfirmation } from '../../hooks/forms/useDiscardConfirmation';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { useFormField } from '../../hooks/forms/useFormField';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { useRetainedRecord } from '../../hooks/data/useRetainedRecord';
import { useValidatedForm } from '../../hooks/forms/useValidatedForm';
import { deleteTag, mergeTags, tagFormSchema, updateTag } from '../../services/tags/tags';
import { requestConfirmation } from '../../stores/confirmationStore';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { FormTextField } from '../FormTextField';
import { Notice } from '../Notice';
import { Sheet, type SheetProps } from '../Sheet';
import { TagColorField } from './TagColorField';

export function TagSheet({ tag, isOpen, onClose }: { tag: Tag } & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation();
  const account = useAccount();
  useRetainedRecord(tag.id);
  const showError = useErrorToast();
  const form = useValidatedForm(tagFormSchema, { name: tag.name, color: tag.color });
  const colorField = useFormField({ control: form.control, name: 'color', label: t('tags.color') });
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = form.formState;

  useEffect(() => {
    if (isOpen) form.reset({ name: tag.name, color: tag.color });
  }, [form, isOpen, tag]);

  async function dismissSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  async function confirmMerge(target: Tag): Promise<void> {
    const names = { source: tag.name, target: target.name };
    const isConfirmed = await requestConfirmation({
      title: t('tags.merge.title', names),
      message: t('tags.merge.message', names),
      confirmLabel: t('tags.merge.confirm'),
    });
    if (!isConfirmed) return;
    await mergeTags(account, tag.id, target.id);
    showToast({ message: t('tags.merge.done') });
    onClose();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tags.delete.title', { name: tag.name }),
      message: t('tags.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await deleteTag(account, tag.id);
    showToast({ message: t('tags.delete.done') });
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    const result = await updateTag(account, tag, values);
    if (result.status === 'name_taken') await confirmMerge(result.existingTag);
    else onClose();
  });

  return (
    <Sheet isOpen={isOpen} title={t('tags.editTitle')} onClose={dismissSheet}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('tags.name')}
        characterLimit={LIMITS.tagNameLength}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <TagColorField value={colorField.value} onChange={colorField.onChange} />
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="dangerOutline"
            label={t('tags.delete.action')}
            onPress={() => confirmDeletion().catch(showError)}
          />
          <Button icon="checkmark" label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
        </ButtonRow>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { paddingVertical: spacing.md } });
