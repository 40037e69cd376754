import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { contentColumn, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface ScreenHeaderProps {
  /** Shows a back button. */
  onBack?: () => void;
  /** Shows a close button, for forms and full-screen views. */
  onClose?: () => void;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export function ScreenHeader({ onBack, onClose, headerLeft, headerRight }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />}
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />}
      {headerLeft}
      <Row justify="flex-end" style={styles.right}>
        {headerRight}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, paddingTop: spacing.md, paddingBottom: spacing.sm, pointerEvents: 'box-none' },
  right: { flex: 1, minWidth: sizes.touchTarget, pointerEvents: 'box-none' },
});
