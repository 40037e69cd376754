import type { FieldPath, FieldValues } from 'react-hook-form';
import { useFormField, type FormFieldOptions } from '../hooks/forms/useFormField';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldOptions<
  Values,
  FieldPath<Values>,
  Output
> &
  Omit<TextFieldProps, 'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const { ref, value, error, onChange, onBlur } = useFormField({ control, name, label });
  return (
    <TextField
      ref={ref}
      label={label}
      value={value ?? ''}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
