import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EntryDetail } from '../../services/entries/entryQueries';
import { sizes } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

interface EntryFooterProps extends Pick<EntryDetail, 'previousEntry' | 'nextEntry'> {
  onOpenEntry: (entryId: string) => void;
  onOpenLabel: () => void;
}

export function EntryFooter({ previousEntry, nextEntry, onOpenEntry, onOpenLabel }: EntryFooterProps) {
  const { t } = useTranslation();
  const stepButtons = [
    { icon: 'arrow-back', label: t('entries.detail.previousStep'), entry: previousEntry },
    { icon: 'arrow-forward', label: t('entries.detail.nextStep'), entry: nextEntry },
  ] as const;
  return (
    <Row>
      {(previousEntry ?? nextEntry) &&
        stepButtons.map(({ icon, label, entry }) => (
          <IconButton
            key={icon}
            icon={icon}
            label={label}
            disabled={!entry}
            style={styles.stepButton}
            onPress={() => entry && onOpenEntry(entry.id)}
          />
        ))}
      <Button
        icon="qr-code-outline"
        label={t('entries.detail.qrLabel')}
        style={styles.labelButton}
        onPress={onOpenLabel}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepButton: { width: sizes.button, height: sizes.button },
  labelButton: { flex: 1 },
});
