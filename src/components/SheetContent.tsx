import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useAnnouncement } from '../hooks/ui/useAnnouncement';
import { radii, spacing, useStyles, type Palette } from '../theme';
import { AppText, LONG_TITLE_LENGTH } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface SheetContentProps {
  title: string;
  children?: ReactNode;
  /** Stays visible below the scrolling body. */
  footer?: ReactNode;
}

interface SheetLayoutProps extends SheetContentProps {
  isOpen: boolean;
  dragGesture: PanGesture;
  onClose: () => void;
}

function SheetLayout({ title, children, footer, dragGesture, onClose }: SheetLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  useAnnouncement(title);
  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.dragHandle} />
          <Row justify="space-between">
            <AppText
              role="heading"
              variant={title.length > LONG_TITLE_LENGTH ? 'subheading' : 'heading'}
              numberOfLines={4}
            >
              {title}
            </AppText>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={() => onClose()} />
          </Row>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.section, !footer && styles.lastSection]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.section, styles.lastSection, styles.footer]}>{footer}</View>}
    </>
  );
}

/** Ignores prop changes during the exit animation, when the caller has already cleared the sheet's data. */
export const SheetContent = memo(SheetLayout, (_previousProps, nextProps) => !nextProps.isOpen);

function createStyles(palette: Palette) {
  return StyleSheet.create({
    header: { gap: spacing.xs, padding: spacing.sm, paddingLeft: spacing.page },
    dragHandle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      marginRight: spacing.md,
      borderRadius: radii.capsule,
      backgroundColor: palette.border,
    },
    section: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
    lastSection: { paddingBottom: spacing.page },
    footer: { paddingTop: spacing.md },
  });
}
