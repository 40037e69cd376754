import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../protocol/limits';
import { useFormField } from '../../hooks/forms/useFormField';
import { Field } from '../Field';
import { FormTextField } from '../FormTextField';
import { RepeatFields, type RepeatFieldsProps } from '../repeats/RepeatFields';
import { SegmentedSwitch } from '../SegmentedSwitch';
import { DueDateField } from './DueDateField';
import { ProgressField } from './ProgressField';
import { getPriorityOptions, getStatusOptions } from './taskAppearance';

export function TaskFormFields(props: RepeatFieldsProps) {
  const { control, task } = props;
  const { t } = useTranslation();
  const { field: status } = useController({ control, name: 'status' });
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: progress } = useController({ control, name: 'progress' });
  const dueDate = useFormField({ control, name: 'dueDate', label: t('tasks.fields.dueDate') });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.fields.title')}
        placeholder={t('tasks.form.titlePlaceholder')}
        characterLimit={LIMITS.taskTitleLength}
        autoFocus={!task}
        enterKeyHint="done"
      />
      <Field label={t('tasks.fields.status')}>
        <SegmentedSwitch
          label={t('tasks.fields.status')}
          options={getStatusOptions(t)}
          value={status.value}
          onChange={status.onChange}
        />
      </Field>
      <Field label={t('tasks.fields.priority')}>
        <SegmentedSwitch
          label={t('tasks.fields.priority')}
          options={getPriorityOptions(t)}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
      <DueDateField value={dueDate.value} error={dueDate.error} onChange={dueDate.onChange} />
      <RepeatFields {...props} />
      <ProgressField value={progress.value} isDone={status.value === 'done'} onChange={progress.onChange} />
      <FormTextField
        control={control}
        name="notes"
        label={t('tasks.fields.notes')}
        placeholder={t('tasks.form.notesPlaceholder')}
        characterLimit={LIMITS.taskNotesLength}
        multiline
      />
    </>
  );
}
