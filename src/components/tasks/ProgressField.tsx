import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, usePalette } from '../../theme';
import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

const MAX_PROGRESS = 100;
const BUTTON_STEP = 10;

interface ProgressFieldProps {
  value: number;
  /** Replaces the control with a full bar. `value` returns if the status changes again. */
  isDone: boolean;
  onChange: (value: number) => void;
}

export function ProgressField({ value, isDone, onChange }: ProgressFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t('tasks.fields.progress');

  if (isDone) {
    return (
      <Field label={label} hint={t('tasks.form.doneProgressHint')}>
        <ProgressBar label={label} value={MAX_PROGRESS} />
      </Field>
    );
  }
  return (
    <Field label={label} counter={t('tasks.percent', { value })}>
      <Row>
        <IconButton
          icon="remove"
          label={t('common.fields.decrease', { field: label })}
          disabled={value === 0}
          onPress={() => onChange(Math.max(value - BUTTON_STEP, 0))}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuenow={value}
          minimumValue={0}
          maximumValue={MAX_PROGRESS}
          step={1}
          tapToSeek
          value={value}
          onValueChange={onChange}
          minimumTrackTintColor={palette.accent.fill}
          maximumTrackTintColor={palette.track}
          thumbTintColor={palette.accent.text}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('common.fields.increase', { field: label })}
          disabled={value === MAX_PROGRESS}
          onPress={() => onChange(Math.min(value + BUTTON_STEP, MAX_PROGRESS))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.touchTarget } });
