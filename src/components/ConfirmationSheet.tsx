import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveConfirmation, useConfirmationStore } from '../stores/confirmationStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

/** Shows the pending `requestConfirmation` call. Only the focused screen mounts it. */
export function ConfirmationSheet() {
  const { t } = useTranslation();
  const request = useConfirmationStore((state) => state.request);
  useEffect(() => cancelConfirmation, []);

  return (
    <Sheet
      isOpen={request !== null}
      title={request?.title ?? ''}
      onClose={cancelConfirmation}
      footer={
        request && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={cancelConfirmation}
            />
            <Button
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
          </ButtonRow>
        )
      }
    >
      {!!request?.message && <AppText color="muted">{request.message}</AppText>}
    </Sheet>
  );
}

function cancelConfirmation(): void {
  resolveConfirmation(false);
}
