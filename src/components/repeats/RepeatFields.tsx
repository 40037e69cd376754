import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { REPEAT_ORIGINS, type MeterUnit } from '../../../protocol/records/repeatRule';
import type { Task } from '../../db/rows';
import type { TaskEditorControl } from '../../hooks/tasks/useTaskForm';
import { REPEAT_BASES } from '../../services/repeats/repeatForm';
import { Field } from '../Field';
import { FormTextField } from '../FormTextField';
import { ListGroup } from '../ListGroup';
import { MeterRow } from '../meters/MeterRow';
import { MeterUnitSuffix } from '../meters/MeterUnitSuffix';
import { Notice } from '../Notice';
import { SegmentedSwitch } from '../SegmentedSwitch';
import { SwitchRow } from '../SwitchRow';
import { CalendarIntervalFields } from './CalendarIntervalFields';

export interface RepeatFieldsProps {
  control: TaskEditorControl;
  projectId: string;
  meterUnit: MeterUnit | null;
  /** `undefined` for a new task. */
  task: Task | undefined;
}

/** One switch, which reveals the rule's fields. */
export function RepeatFields(props: RepeatFieldsProps) {
  const { t } = useTranslation();
  const { field: isEnabled } = useController({ control: props.control, name: 'repeat.isEnabled' });
  if (props.task?.hasRepeated) return <Notice icon="repeat" message={t('repeats.form.hasRepeated')} />;

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="repeat"
          label={t('repeats.form.title')}
          description={isEnabled.value ? t('repeats.form.description') : undefined}
          value={isEnabled.value}
          onChange={isEnabled.onChange}
        />
      </ListGroup>
      {isEnabled.value && <RuleFields {...props} />}
    </>
  );
}

function RuleFields({ control, projectId, meterUnit, task }: RepeatFieldsProps) {
  const { t } = useTranslation();
  const { field: basis } = useController({ control, name: 'repeat.basis' });
  const { field: origin } = useController({ control, name: 'repeat.origin' });
  const unitSuffix = meterUnit && <MeterUnitSuffix unit={meterUnit} />;

  return (
    <>
      <Field
        label={t('repeats.form.basis')}
        hint={basis.value === 'both' ? t('repeats.form.bothHint') : undefined}
      >
        <SegmentedSwitch
          label={t('repeats.form.basis')}
          options={REPEAT_BASES.map((value) => ({ value, label: t(`repeats.form.bases.${value}`) }))}
          value={basis.value}
          onChange={basis.onChange}
        />
      </Field>
      {basis.value !== 'meter' && (
        <CalendarIntervalFields control={control} anchorDay={task?.anchorDay ?? null} />
      )}
      {basis.value !== 'calendar' && (
        <>
          <MeterRow projectId={projectId} />
          <FormTextField
            control={control}
            name="repeat.meterInterval"
            label={t('repeats.form.meterInterval')}
            inputMode="decimal"
            trailingAction={unitSuffix}
          />
          <FormTextField
            control={control}
            name="repeat.dueMeter"
            label={t('repeats.form.dueMeter')}
            placeholder={t('repeats.form.dueMeterPlaceholder')}
            inputMode="decimal"
            trailingAction={unitSuffix}
          />
        </>
      )}
      <Field label={t('repeats.form.origin')}>
        <SegmentedSwitch
          label={t('repeats.form.origin')}
          options={REPEAT_ORIGINS.map((value) => ({ value, label: t(`repeats.form.origins.${value}`) }))}
          value={origin.value}
          onChange={origin.onChange}
        />
      </Field>
    </>
  );
}
