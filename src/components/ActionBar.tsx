import { StyleSheet } from 'react-native';
import { sizes, spacing, useStyles, type Palette } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Row } from './Row';

interface ActionBarProps {
  message: string;
  isError?: boolean;
  action: ButtonProps;
}

/** A floating capsule with a count and the action on what was counted. Put it in a `Row`. */
export function ActionBar({ message, isError, action }: ActionBarProps) {
  const styles = useStyles(createStyles);
  return (
    <Row justify="space-between" style={styles.bar}>
      <AppText variant={isError ? 'caption' : 'subheading'} color={isError ? 'danger' : 'default'}>
        {message}
      </AppText>
      <Button style={styles.button} {...action} />
    </Row>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    bar: {
      flex: 1,
      padding: spacing.xs,
      paddingLeft: spacing.page,
      borderRadius: sizes.button / 2 + spacing.xs + sizes.border,
      borderWidth: sizes.border,
      borderColor: palette.border,
      backgroundColor: palette.raised,
    },
    button: { paddingHorizontal: spacing.xl },
  });
}
