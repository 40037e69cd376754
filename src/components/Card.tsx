import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useStyles, type Palette } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends Omit<TouchableProps, 'children' | 'hitSlop'> {
  children: ReactNode;
  /** A control over the top right corner. Pad the first line of `children` to clear it. */
  cornerAction?: ReactNode;
  /** A control in its own column at the right, such as a drag handle. */
  trailingAction?: ReactNode;
  isHighlighted?: boolean;
}

/**
 * With `onPress` the content is a button. The actions are its siblings, because a screen reader cannot
 * reach a nested control. `style` applies to the content.
 */
export function Card({ cornerAction, trailingAction, isHighlighted, style, ...contentProps }: CardProps) {
  const styles = useStyles(createStyles);
  const Content = contentProps.onPress ? Touchable : View;
  return (
    <View style={[styles.card, isHighlighted && styles.highlighted]}>
      <Content
        style={[styles.content, Boolean(trailingAction) && styles.contentBeforeAction, style]}
        {...contentProps}
      />
      {trailingAction}
      {cornerAction && <View style={styles.corner}>{cornerAction}</View>}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.card,
      borderWidth: sizes.border,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    highlighted: { borderColor: palette.accent.text },
    content: { flex: 1, gap: spacing.sm, padding: spacing.inset },
    contentBeforeAction: { paddingRight: 0 },
    corner: { position: 'absolute', top: 0, right: 0 },
  });
}
