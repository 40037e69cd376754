import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import type { PrintState } from '../../hooks/labels/useLabelPrinting';
import { MAX_LABELS_PER_PRINT } from '../../services/labels/printJobs';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';

interface PrintStatusProps {
  state: PrintState;
  /** Copies included. */
  labelCount: number;
  pageCount: number;
  onShare: () => void;
}

/** Above the Print button: what it will print, or how the last print went. */
export function PrintStatus({ state, labelCount, pageCount, onShare }: PrintStatusProps) {
  const { t } = useTranslation();

  if (labelCount > MAX_LABELS_PER_PRINT) {
    return (
      <Notice
        tone="danger"
        message={t('labels.status.overLimit', { total: labelCount, limit: MAX_LABELS_PER_PRINT })}
      />
    );
  }
  if (state.phase === 'failed') {
    const action = { label: t('labels.status.shareInstead'), onPress: onShare };
    return <Notice tone="warning" message={t('labels.status.failed')} action={action} />;
  }
  if (state.phase === 'submitted')
    return <SubmittedNotice labelCount={state.labelCount} onUndo={state.undoPrint} />;
  if (labelCount === 1) return null;
  if (state.phase === 'printing') {
    const progress = t('labels.status.progress', { prepared: state.preparedCount, total: state.labelCount });
    return (
      <>
        <StatusText text={progress} />
        <ProgressBar label={progress} value={state.preparedCount} total={state.labelCount} />
      </>
    );
  }
  return <StatusText text={t('labels.status.summary', { total: labelCount, count: pageCount })} />;
}

function SubmittedNotice({ labelCount, onUndo }: { labelCount: number; onUndo: () => void }) {
  const { t } = useTranslation();
  const message = t('labels.status.submitted', { count: labelCount });
  useAnnouncement(message);
  return (
    <Notice tone="accent" message={message} action={{ label: t('labels.status.undo'), onPress: onUndo }} />
  );
}

function StatusText({ text }: { text: string }) {
  return (
    <AppText variant="mono" color="muted" align="center">
      {text}
    </AppText>
  );
}
