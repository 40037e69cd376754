import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'hitSlop'> {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Colours the icon. `danger` also colours the label. */
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  tone = 'accent',
  leading,
  trailing,
  style,
  ...containerProps
}: ListRowProps) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      {icon && <Icon name={icon} size={22} color={tone} />}
      <View style={styles.content}>
        <View style={styles.labelLine}>
          <AppText variant="subheading" color={tone === 'danger' ? 'danger' : 'default'}>
            {label}
          </AppText>
          {!!value && (
            <AppText variant="mono" color="muted">
              {value}
            </AppText>
          )}
        </View>
        {!!description && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {isPressable && trailing === undefined ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.inset,
  },
  content: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
