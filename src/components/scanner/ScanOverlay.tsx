import { useIsFocused } from '@react-navigation/native';
import { transparentize } from 'color2k';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import type { ScanOutcome, ScanStatus } from '../../hooks/scanner/useScanHandler';
import { contentColumn, radii, spacing, useStyles, type Palette, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Row } from '../Row';
import { ScanFrame } from './ScanFrame';

export const STATUS_STYLES: Record<ScanStatus, { tone: Tone; icon: IconName }> = {
  ready: { tone: 'accent', icon: 'radio-button-on' },
  pulling: { tone: 'warning', icon: 'sync' },
  found: { tone: 'accent', icon: 'checkmark-circle' },
  unknown: { tone: 'danger', icon: 'alert-circle' },
  ignored: { tone: 'warning', icon: 'help-circle' },
};

interface ScanOverlayProps {
  state: ScanOutcome<ScanStatus>;
  /** Replaces the message of the `ready` status. */
  prompt?: string;
  frameRef: Ref<View>;
  /** A control beside the frame. */
  accessory: ReactNode;
  onRepeat?: () => void;
}

/** The frame and the scanner's status, drawn over the camera. */
export function ScanOverlay({ state, prompt, frameRef, accessory, onRepeat }: ScanOverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const { status } = state;
  const { tone, icon } = STATUS_STYLES[status];
  const defaultMessage = status === 'ready' && prompt ? prompt : t(`scanner.messages.${status}`);
  const message = state.message ?? defaultMessage;
  useAnnouncement(isFocused && (status !== 'ready' || state.message) ? message : undefined);

  return (
    <View style={styles.overlay}>
      <View style={styles.above} />
      <Row style={styles.frameRow}>
        <View style={styles.side} />
        <ScanFrame ref={frameRef} tone={tone} isScanning={isFocused && status !== 'pulling'} />
        <View style={styles.side}>{accessory}</View>
      </Row>
      <View style={styles.below}>
        <View style={styles.status}>
          <AppText variant="subheading" align="center" numberOfLines={3}>
            {message}
          </AppText>
          {status === 'found' && onRepeat ? (
            <Button variant="link" label={t('scanner.openAgain')} onPress={onRepeat} style={styles.repeat} />
          ) : (
            <Row>
              <Badge tone={tone} icon={icon} label={t(`scanner.statuses.${status}`)} />
            </Row>
          )}
        </View>
      </View>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    overlay: { ...contentColumn, flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
    // Fixed shares keep the frame still when the message changes height.
    above: { flex: 1, pointerEvents: 'none' },
    frameRow: { alignSelf: 'stretch', marginHorizontal: -spacing.lg },
    side: { flex: 1, alignItems: 'center' },
    below: { flex: 1, minHeight: 148, paddingTop: spacing.lg, pointerEvents: 'box-none' },
    // Opaque enough to keep the text readable over a white label.
    status: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.page,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: transparentize(palette.page, 0.04),
    },
    repeat: { marginVertical: -spacing.md },
  });
}
