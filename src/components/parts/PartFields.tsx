import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../protocol/limits';
import { TORQUE_UNITS } from '../../../protocol/records/partValues';
import { TORQUE_UNIT_SYMBOLS } from '../../i18n/formatPart';
import { formatFieldError } from '../../i18n/validationMessages';
import { spacing } from '../../theme';
import type { DraftPart } from '../../types/drafts';
import { Chip } from '../Chip';
import { ChoiceSheet } from '../ChoiceSheet';
import { TextField, type TextFieldProps } from '../TextField';

interface PartFieldsProps {
  part: DraftPart;
  errors?: FieldErrors<DraftPart>;
  /** Attached to the first input that has an error, or else to the name. */
  ref?: TextFieldProps['ref'];
  autoFocus?: boolean;
  onChange: (part: DraftPart) => void;
}

const TEXT_FIELD_NAMES = ['name', 'count', 'torque'] as const;

export function PartFields({ part, errors, ref, autoFocus, onChange }: PartFieldsProps) {
  const { t } = useTranslation();
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  const unitSymbol = TORQUE_UNIT_SYMBOLS[part.torqueUnit];
  const focusedName = TEXT_FIELD_NAMES.find((name) => errors?.[name]) ?? 'name';

  function getFieldProps(name: (typeof TEXT_FIELD_NAMES)[number]): TextFieldProps {
    const label = t(`parts.fields.${name}`);
    const message = errors?.[name]?.message;
    return {
      label,
      value: part[name],
      error: message && formatFieldError(message, label),
      onChangeText: (text) => onChange({ ...part, [name]: text }),
    };
  }

  return (
    <>
      <TextField
        ref={focusedName === 'name' ? ref : undefined}
        {...getFieldProps('name')}
        placeholder={t('parts.fields.namePlaceholder')}
        characterLimit={LIMITS.partNameLength}
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <View style={styles.numbers}>
        <View style={styles.count}>
          <TextField
            ref={focusedName === 'count' ? ref : undefined}
            {...getFieldProps('count')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
        <View style={styles.torque}>
          <TextField
            ref={focusedName === 'torque' ? ref : undefined}
            {...getFieldProps('torque')}
            inputMode="decimal"
            trailingAction={
              <View style={styles.unit}>
                <Chip
                  label={unitSymbol}
                  aria-label={t('common.fields.labelWithValue', {
                    label: t('parts.fields.unit'),
                    value: unitSymbol,
                  })}
                  trailingIcon="chevron-down"
                  onPress={() => setIsChoosingUnit(true)}
                />
              </View>
            }
          />
        </View>
      </View>
      <ChoiceSheet
        isOpen={isChoosingUnit}
        title={t('parts.fields.unit')}
        options={TORQUE_UNITS.map((value) => ({ value, label: TORQUE_UNIT_SYMBOLS[value] }))}
        value={part.torqueUnit}
        onChange={(torqueUnit) => onChange({ ...part, torqueUnit })}
        onClose={() => setIsChoosingUnit(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, flexBasis: 80 },
  torque: { flexGrow: 2, flexBasis: 190 },
  unit: { paddingRight: spacing.sm },
});
