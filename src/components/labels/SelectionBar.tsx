import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_LABELS_PER_PRINT } from '../../services/labels/printJobs';
import { sizes, spacing, useStyles, type Palette } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';

export function SelectionBar({
  selectedCount,
  onContinue,
}: {
  selectedCount: number;
  onContinue: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOverLimit = selectedCount > MAX_LABELS_PER_PRINT;
  const message = isOverLimit
    ? t('labels.selection.overLimit', { total: selectedCount, limit: MAX_LABELS_PER_PRINT })
    : t('labels.selection.count', { count: selectedCount });
  useAnnouncement(message);

  return (
    <Row justify="space-between" style={styles.bar}>
      <AppText variant={isOverLimit ? 'caption' : 'subheading'} color={isOverLimit ? 'danger' : 'default'}>
        {message}
      </AppText>
      <Button
        label={t('labels.selection.continue')}
        disabled={selectedCount === 0 || isOverLimit}
        style={styles.button}
        onPress={() => onContinue()}
      />
    </Row>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    bar: {
      flex: 1,
      padding: spacing.xs,
      paddingLeft: spacing.page,
      borderRadius: sizes.button / 2 + spacing.xs + sizes.border,
      borderWidth: sizes.border,
      borderColor: palette.border,
      backgroundColor: palette.raised,
    },
    button: { paddingHorizontal: spacing.xl },
  });
}
