import { StyleSheet, View } from 'react-native';
import type { FormSubmission } from '../../hooks/forms/useFormSubmission';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

/** A submit button with the submission's error above it, where the keyboard cannot cover it. */
export function SubmitFooter({ submission, ...buttonProps }: ButtonProps & { submission: FormSubmission }) {
  const { submitForm, isSubmitting, errorMessage } = submission;
  return (
    <View style={styles.footer}>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button isLoading={isSubmitting} onPress={submitForm} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md } });
