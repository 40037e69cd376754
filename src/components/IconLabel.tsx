import { StyleSheet, View } from 'react-native';
import { spacing, type ForegroundColor } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ForegroundColor;
}

export function IconLabel({ icon, label, color = 'muted' }: IconLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="mono" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
});
