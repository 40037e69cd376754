import { transparentize } from 'color2k';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/ui/useAnnouncement';
import { radii, sizes, spacing, useToneColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  accent: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  /** Screen readers announce a `warning` or `danger` notice when it appears. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps) {
  const { tint, text } = useToneColors({ tone });
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: tint, borderColor: transparentize(text, 0.7) }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {!!title && <AppText variant="label">{title}</AppText>}
        <AppText role={isAlert ? 'alert' : undefined} variant="caption">
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.inset,
    borderRadius: radii.field,
    borderWidth: sizes.border,
  },
  content: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  action: { justifyContent: 'center', marginTop: -spacing.xs, marginBottom: -spacing.inset },
});
