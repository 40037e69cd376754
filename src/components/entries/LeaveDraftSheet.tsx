import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { useEntryEditor } from '../../hooks/entries/useEntryEditor';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../Sheet';

type Choice = 'keep' | 'discard';

/** Intercepts leaving an editor that has unsaved work. Dismissing the sheet continues editing. */
export function LeaveDraftSheet({ editor }: { editor: ReturnType<typeof useEntryEditor> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const [activeChoice, setActiveChoice] = useState<Choice | null>(null);

  usePreventRemove(editor.hasUnsavedWork, ({ data }) => {
    if (editor.isClosed()) navigation.dispatch(data.action);
    else setLeaveAction(data.action);
  });

  async function leaveEditor(choice: Choice): Promise<void> {
    setActiveChoice(choice);
    try {
      if (choice === 'discard') await editor.discardDraft();
      else if (!(await editor.keepDraft())) return;
      if (leaveAction && navigation.isFocused()) navigation.dispatch(leaveAction);
    } catch (error) {
      showError(error);
    } finally {
      setLeaveAction(null);
      setActiveChoice(null);
    }
  }

  return (
    <Sheet
      isOpen={leaveAction !== null}
      title={t('entries.editor.leave.title')}
      onClose={() => setLeaveAction(null)}
      footer={
        <ButtonRow>
          <Button
            variant="dangerOutline"
            label={t('entries.editor.leave.discard')}
            isLoading={activeChoice === 'discard'}
            onPress={() => leaveEditor('discard')}
          />
          <Button
            label={t('entries.editor.leave.keep')}
            isLoading={activeChoice === 'keep'}
            onPress={() => leaveEditor('keep')}
          />
        </ButtonRow>
      }
    >
      <AppText color="muted">{t('entries.editor.leave.message')}</AppText>
    </Sheet>
  );
}
