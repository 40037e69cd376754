import { useIsFocused } from '@react-navigation/native';
import { transparentize } from 'color2k';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScanStatus } from '../../hooks/useScanHandler';
import { contentColumn, radii, spacing, useStyles, type Palette, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Row } from '../Row';
import { ScanFrame } from './ScanFrame';

const STATUS_STYLES: Record<ScanStatus, { tone: Tone; icon: IconName }> = {
  ready: { tone: 'accent', icon: 'radio-button-on' },
  pulling: { tone: 'warning', icon: 'sync' },
  found: { tone: 'accent', icon: 'checkmark-circle' },
  unknown: { tone: 'danger', icon: 'alert-circle' },
  foreign: { tone: 'warning', icon: 'help-circle' },
};

/** The frame and the scanner's status, drawn over the camera. */
export function ScanOverlay({ status, onRepeat }: { status: ScanStatus; onRepeat?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const { tone, icon } = STATUS_STYLES[status];
  const message = t(`scanner.messages.${status}`);
  useAnnouncement(isFocused && status !== 'ready' ? message : undefined);

  return (
    <View style={styles.overlay}>
      <View style={styles.above} />
      <ScanFrame tone={tone} isScanning={isFocused && status !== 'pulling'} />
      <View style={styles.below}>
        <View style={styles.status}>
          <AppText variant="subheading" align="center">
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
    below: { flex: 1, minHeight: 128, paddingTop: spacing.lg, pointerEvents: 'box-none' },
    // Opaque enough to keep the text readable over a white label.
    status: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.page,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: transparentize(palette.page, 0.15),
    },
    repeat: { marginVertical: -spacing.md },
  });
}
