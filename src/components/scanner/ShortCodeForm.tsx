import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { parseTypedCode, type LabelCode } from '../../services/labels/labelCodes';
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
  /** Resolves to whether the code was recognised. */
  onCode: (code: LabelCode) => Promise<boolean>;
}

export function ShortCodeForm({ autoFocus, onCode }: ShortCodeFormProps) {
  const { t } = useTranslation();
  const form = useValidatedForm(formSchema, { code: '' });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, async ({ code }) => {
    if (await onCode(code)) form.reset();
    else form.setError('code', { message: 'scanner.messages.unknown' });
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
        label={t('scanner.shortCode.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
