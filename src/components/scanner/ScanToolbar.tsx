import { transparentize } from 'color2k';
import { BlurView } from 'expo-blur';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, useStyles, type Palette } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';
import { Touchable, type TouchableProps } from '../Touchable';

/** The frosted bar of `ScanTool`s. It goes in the screen's footer. */
export function ScanToolbar({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  return (
    <BlurView tint="dark" intensity={50} style={styles.bar}>
      <Row gap="xs" style={styles.tools}>
        {children}
      </Row>
    </BlurView>
  );
}

interface ScanToolProps extends Pick<TouchableProps, 'aria-label' | 'disabled'> {
  icon: IconName;
  label: string;
  /** Makes the tool a switch. */
  isOn?: boolean;
  onPress: () => void;
}

export function ScanTool({ icon, label, isOn, onPress, ...touchableProps }: ScanToolProps) {
  const styles = useStyles(createStyles);
  const color = isOn ? 'accent' : 'default';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.tool}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText
        variant="label"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    bar: {
      alignSelf: 'center',
      maxWidth: '100%',
      overflow: 'hidden',
      borderRadius: radii.sheet,
      borderWidth: sizes.border,
      borderColor: transparentize(palette.text, 0.8),
    },
    tools: { padding: spacing.xs, backgroundColor: transparentize(palette.page, 0.35) },
    tool: { width: 80, flexShrink: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  });
}
