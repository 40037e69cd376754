import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { METER_UNITS } from '../../protocol/records/repeatRule';
import { SubmitFooter } from '../components/account/SubmitFooter';
import { AppText } from '../components/AppText';
import { Field } from '../components/Field';
import { FormTextField } from '../components/FormTextField';
import { MeterUnitSuffix } from '../components/meters/MeterUnitSuffix';
import { ReadingList } from '../components/meters/ReadingList';
import { RecordLoader } from '../components/RecordLoader';
import { Screen } from '../components/Screen';
import { SegmentedSwitch } from '../components/SegmentedSwitch';
import { useAccount } from '../hooks/useAccount';
import { useFormSubmission } from '../hooks/forms/useFormSubmission';
import { useMeter } from '../hooks/projects/useMeter';
import { useRetainedRecord } from '../hooks/data/useRetainedRecord';
import { useUnsavedChangesGuard } from '../hooks/forms/useUnsavedChangesGuard';
import { useValidatedForm } from '../hooks/forms/useValidatedForm';
import { formatMeterValue } from '../i18n/formatRepeat';
import { addMeterReading, readingFormSchema, type Meter } from '../services/meters/meterReadings';
import { requestConfirmation } from '../stores/confirmationStore';
import type { ScreenProps } from '../types/navigation';

export function MeterScreen({ route }: ScreenProps<'Meter'>) {
  const query = useMeter(route.params.projectId);
  return (
    <RecordLoader query={query} subject="projects">
      {(meter) => <ReadingForm meter={meter} />}
    </RecordLoader>
  );
}

function ReadingForm({ meter }: { meter: Meter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { project, readings } = meter;
  useRetainedRecord(project.id);
  const [lastReading] = readings;
  const form = useValidatedForm(readingFormSchema, { value: '', unit: project.meterUnit ?? 'hours' });
  const { field: unitField } = useController({ control: form.control, name: 'unit' });
  const { disableGuard } = useUnsavedChangesGuard(form.formState.isDirty);
  // Readings are never converted, so the first one fixes the unit.
  const unit = (lastReading && project.meterUnit) ?? unitField.value;

  async function confirmValue(value: number): Promise<boolean> {
    if (!lastReading || value >= lastReading.value) return true;
    return requestConfirmation({
      title: t('meters.lower.title'),
      message: t('meters.lower.message', {
        last: formatMeterValue(t, lastReading.value, unit),
        value: formatMeterValue(t, value, unit),
      }),
      confirmLabel: t('meters.lower.confirm'),
    });
  }

  const submission = useFormSubmission(form, async ({ value }) => {
    if (!(await confirmValue(value))) return;
    await addMeterReading(account, project.id, { value, unit });
    disableGuard();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('meters.title')}
      onClose={navigation.goBack}
      footer={<SubmitFooter submission={submission} icon="checkmark" label={t('common.save')} />}
    >
      <AppText variant="mono" color="muted">
        {project.name}
      </AppText>
      <FormTextField
        control={form.control}
        name="value"
        label={t('meters.reading')}
        inputMode="decimal"
        autoFocus
        trailingAction={<MeterUnitSuffix unit={unit} />}
        onSubmitEditing={submission.submitForm}
      />
      {lastReading ? (
        <ReadingList meter={meter} />
      ) : (
        <Field label={t('meters.unit')} hint={t('meters.purpose')}>
          <SegmentedSwitch
            label={t('meters.unit')}
            options={METER_UNITS.map((value) => ({ value, label: t(`meters.units.${value}`) }))}
            value={unit}
            onChange={unitField.onChange}
          />
        </Field>
      )}
    </Screen>
  );
}
