import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import type { CodeHandler } from '../../hooks/scanner/useScanHandler';
import { useValidatedForm } from '../../hooks/forms/useValidatedForm';
import { parseTypedCode } from '../../services/labels/labelCodes';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Notice } from '../Notice';

const formSchema = z.object({
  code: z.string().transform((text, context) => {
    const code = parseTypedCode(text);
    if (!code) context.addIssue({ code: 'custom', message: 'scanner.shortCode.invalid' });
    return code ?? z.NEVER;
  }),
});

interface ShortCodeFormProps {
  autoFocus?: boolean;
  submitLabel?: string;
  onCode: CodeHandler;
}

export function ShortCodeForm({ autoFocus, submitLabel, onCode }: ShortCodeFormProps) {
  const { t } = useTranslation();
  const form = useValidatedForm(formSchema, { code: '' });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async ({ code }) => {
    const { status, message = `scanner.messages.${status}` } = await onCode(code);
    if (status === 'found') form.reset();
    else form.setError('code', { message });
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('scanner.shortCode.label')}
        hint={t('scanner.shortCode.hint')}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant="accent"
        label={submitLabel ?? t('scanner.shortCode.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
