import { compact } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { translateServerError } from '../../services/errorMessages';
import { requestConfirmation } from '../../stores/confirmationStore';
import { showToast } from '../../stores/toastStore';
import {
  discardRefusedChange,
  retryRefusedChanges,
  type RefusedChange,
} from '../../sync/issues/refusedChanges';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IssueCard } from './IssueCard';
import { QuotedText } from './QuotedText';

const USER_TEXT_FIELDS = ['name', 'title', 'description', 'notes', 'note'];

export function RefusedChangeCard({ change }: { change: RefusedChange }) {
  const { t } = useTranslation();
  const retry = useAccountMutation(retryRefusedChanges);
  const discard = useAccountMutation(discardRefusedChange);
  const showError = useErrorToast();
  const text = compact(USER_TEXT_FIELDS.map((name) => change.fields[name])).join('\n\n');

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast({ message: t('sync.refusal.copied') });
  }

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.refusal.discardTitle'),
      message: t('sync.refusal.discardMessage'),
      confirmLabel: t('sync.refusal.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(change.recordId);
  }

  return (
    <IssueCard
      location={change.location}
      badge={<Badge tone="danger" icon="close-circle-outline" label={t('sync.refusal.badge')} />}
    >
      {change.refusal && (
        <AppText variant="caption" color="muted">
          {translateServerError(change.refusal)}
        </AppText>
      )}
      {text !== '' && (
        <>
          <QuotedText label={t('sync.refusal.yourText')} text={text} />
          <Button
            variant="link"
            icon="copy-outline"
            label={t('sync.refusal.copy')}
            onPress={() => copyText().catch(showError)}
          />
        </>
      )}
      <ButtonRow>
        <Button variant="dangerOutline" label={t('sync.refusal.discard')} onPress={confirmAndDiscard} />
        <Button variant="accent" label={t('sync.refusal.retry')} onPress={() => retry.mutate()} />
      </ButtonRow>
    </IssueCard>
  );
}
