import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'isInvalid'> {
  value: string;
  /** Shows a counter near this length. Longer text is kept and flagged. */
  characterLimit?: number;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  value,
  characterLimit = Infinity,
  isPassword,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  // Counts code points, as zod's length checks do.
  const length = [...value].length;
  const isOverLimit = length > characterLimit;
  const counter =
    length >= characterLimit * COUNTER_THRESHOLD
      ? t('common.fields.characterCount', { length, limit: characterLimit })
      : undefined;
  const Control = isPassword ? PasswordInput : Input;
  return (
    <Field label={label} error={error} hint={hint} counter={counter} isOverLimit={isOverLimit}>
      <Control
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        isInvalid={Boolean(error) || isOverLimit}
        {...inputProps}
      />
    </Field>
  );
}

function PasswordInput(inputProps: InputProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Input
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailingAction={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.fields.hidePassword' : 'common.fields.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...inputProps}
    />
  );
}
