import { useTranslation } from 'react-i18next';
import type { LabelOpener } from '../../hooks/labels/useOpenLabel';
import { formatShortCode } from '../../services/labels/shortCodes';
import { AppText } from '../AppText';
import { Sheet } from '../Sheet';
import { TaskChooser } from '../tasks/TaskChooser';
import { MatchesSheet } from './MatchesSheet';

/** Asks for the entry if several share a code, and for the task if the label is blank. */
export function LabelChoiceSheets({ opener, onClose }: { opener: LabelOpener; onClose: () => void }) {
  const { t } = useTranslation();
  const { matches, blankLabel, openEntry, startEntry } = opener;
  return (
    <>
      <MatchesSheet matches={matches} onSelect={openEntry} onClose={onClose} />
      <Sheet title={t('bags.chooseTask.title')} isOpen={blankLabel !== null} onClose={onClose}>
        {blankLabel && (
          <>
            <AppText color="muted">
              {t('bags.chooseTask.message', { code: formatShortCode(blankLabel.shortCode) })}
            </AppText>
            <TaskChooser onSelect={(taskId) => startEntry(taskId, blankLabel)} />
          </>
        )}
      </Sheet>
    </>
  );
}
