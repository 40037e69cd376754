import { StyleSheet } from 'react-native';
import { radii, spacing, useToneColors, type ToneProps } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface BadgeProps extends ToneProps {
  label: string;
  icon?: IconName;
}

export function Badge({ label, icon, ...toneProps }: BadgeProps) {
  const { text: color, tint } = useToneColors(toneProps);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} style={{ color }} />}
      <AppText variant="mono" style={{ color }}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.card },
});
