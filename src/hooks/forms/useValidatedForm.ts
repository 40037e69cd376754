import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { translateIssue } from '../../i18n/validationMessages';

/** Validates on submit and on each later change. Read a field and its error with `useFormField`. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ defaultValues, resolver: zodResolver(schema, { error: translateIssue }) });
}
