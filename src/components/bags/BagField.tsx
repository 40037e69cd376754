import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EntryFormControl } from '../../hooks/entries/useEntryDraft';
import { useFormField } from '../../hooks/forms/useFormField';
import { formatShortCode } from '../../services/labels/shortCodes';
import { Chip } from '../Chip';
import { Field } from '../Field';
import { Row } from '../Row';

export const BagField = memo(function BagField({
  control,
  onScan,
}: {
  control: EntryFormControl;
  onScan: () => void;
}) {
  const { t } = useTranslation();
  const title = t('bags.title');
  const { value: labels, onChange } = useFormField({ control, name: 'attachedLabels', label: title });
  return (
    <Field label={title}>
      <Row wrap style={styles.chips}>
        {labels.map(({ id, shortCode }) => (
          <Chip
            key={id}
            isSelected
            icon="bag-outline"
            trailingIcon="close"
            label={formatShortCode(shortCode)}
            aria-label={t('bags.detach', { code: formatShortCode(shortCode) })}
            onPress={() => onChange(labels.filter((label) => label.id !== id))}
          />
        ))}
        <Chip icon="scan" label={t('bags.scan.action')} onPress={() => onScan()} />
      </Row>
    </Field>
  );
});

// A chip's touch target already extends beyond its outline.
const styles = StyleSheet.create({ chips: { rowGap: 0 } });
