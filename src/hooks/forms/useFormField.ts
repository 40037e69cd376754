import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { formatFieldError } from '../../i18n/validationMessages';

export interface FormFieldOptions<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
}

/** Binds one field of a `useValidatedForm` form. `error` is translated and names the field by `label`. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  label,
}: FormFieldOptions<Values, Name, Output>): ControllerRenderProps<Values, Name> & { error?: string } {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return { ...field, error: message && formatFieldError(message, label) };
}
