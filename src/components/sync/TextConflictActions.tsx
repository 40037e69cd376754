import { useTranslation } from 'react-i18next';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import { requestConfirmation } from '../../stores/confirmationStore';
import { resolveTextConflict, type TextConflict } from '../../sync/issues/textConflicts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

interface TextConflictActionsProps {
  conflict: TextConflict;
  /** The label of the button that replaces the current text with the other version. */
  replaceLabel: string;
}

export function TextConflictActions({ conflict, replaceLabel }: TextConflictActionsProps) {
  const { t } = useTranslation();
  const { text, currentText, combinedText } = conflict;
  const { mutate: keepText } = useAccountMutation((account, chosenText: string) =>
    resolveTextConflict(account, conflict, chosenText),
  );

  /** Asks first, because the version that is not chosen cannot be recovered. */
  async function keepOneVersion(action: 'use' | 'dismiss', chosenText: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`sync.conflict.${action}Title`),
      message: t(`sync.conflict.${action}Message`),
      confirmLabel: t(`sync.conflict.${action}Confirm`),
      isDestructive: true,
    });
    if (isConfirmed) keepText(chosenText);
  }

  return (
    <>
      {combinedText === null ? (
        <AppText variant="caption" color="muted">
          {t('sync.conflict.tooLongToCombine')}
        </AppText>
      ) : (
        <Button variant="accent" label={t('sync.conflict.keepBoth')} onPress={() => keepText(combinedText)} />
      )}
      <ButtonRow>
        <Button variant="secondary" label={replaceLabel} onPress={() => keepOneVersion('use', text)} />
        <Button
          variant="secondary"
          label={t('sync.conflict.dismiss')}
          onPress={() => keepOneVersion('dismiss', currentText)}
        />
      </ButtonRow>
    </>
  );
}
